import AsyncStorage from "@react-native-async-storage/async-storage";
import { impactAsync, notificationAsync, selectionAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openSettings, openURL } from "expo-linking";
import { getCalendars, getLocales } from "expo-localization";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { openDatabaseAsync } from "expo-sqlite";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, AppState } from "react-native";
import { createDeviceServices } from "../../platform/deviceServices";
import { createFakeDevice } from "../../test/fakeDevice";

jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-haptics");
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock("expo-linking", () => ({ openSettings: jest.fn(), openURL: jest.fn() }));
jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));
jest.mock("expo-notifications", () => require("../../test/expoNotificationsMock"));
jest.mock("expo-splash-screen");
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("expo-system-ui", () => ({ setBackgroundColorAsync: jest.fn() }));

const services = createDeviceServices();

test.each(Object.keys(services))("the fake device implements every method of %s", (name) => {
  const fakeMethodNames = Object.keys(createFakeDevice()[name]);

  expect(fakeMethodNames).toEqual(expect.arrayContaining(Object.keys(services[name])));
});

describe("appearance", () => {
  test.each([
    ["system", "unspecified"],
    ["light", "light"],
    ["dark", "dark"],
  ])("sets the mode %s as the color scheme %s", (mode, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

    services.appearance.setMode(mode);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });

  test("sets the window background", async () => {
    await services.appearance.setWindowBackground("#0F1210");

    expect(setBackgroundColorAsync).toHaveBeenCalledWith("#0F1210");
  });
});

describe("appLifecycle", () => {
  test("subscribes to AppState changes", () => {
    const listener = jest.fn();

    services.appLifecycle.subscribe(listener);

    expect(AppState.addEventListener).toHaveBeenCalledWith("change", listener);
  });

  test("removes its subscription", () => {
    const remove = jest.fn();
    AppState.addEventListener.mockReturnValueOnce({ remove });
    const unsubscribe = services.appLifecycle.subscribe(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe("haptics", () => {
  test("plays confirmation as a success notification", async () => {
    await services.haptics.play("confirmation");

    expect(notificationAsync).toHaveBeenCalledWith("success");
  });

  test("plays selection as selection feedback", async () => {
    await services.haptics.play("selection");

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  test("plays soft as a soft impact", async () => {
    await services.haptics.play("soft");

    expect(impactAsync).toHaveBeenCalledWith("soft");
  });
});

test.each([
  ["acquire", activateKeepAwakeAsync],
  ["release", deactivateKeepAwake],
])("wakeLock.%s calls expo-keep-awake with the app's tag", async (methodName, expectedFunction) => {
  await services.wakeLock[methodName]();

  expect(expectedFunction).toHaveBeenCalledWith("lovage");
});

describe("links", () => {
  test("opens the system settings", async () => {
    await services.links.openSystemSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test("opens a URL", async () => {
    await services.links.openUrl("tel:988");

    expect(openURL).toHaveBeenCalledWith("tel:988");
  });
});

describe("localization", () => {
  test.each([
    [1, 0],
    [2, 1],
    [7, 6],
    [null, 0],
  ])("converts the device's firstWeekday %p to %i", (deviceWeekday, expectedWeekday) => {
    getLocales.mockReturnValue([{ languageTag: "de-DE", regionCode: "DE" }]);
    getCalendars.mockReturnValue([{ firstWeekday: deviceWeekday, uses24hourClock: true }]);

    expect(services.localization.getLocale()).toEqual({
      firstWeekday: expectedWeekday,
      languageTag: "de-DE",
      regionCode: "DE",
      uses24HourClock: true,
    });
  });
});

describe("onboardingFlag", () => {
  beforeEach(() => AsyncStorage.clear());

  test("is false on a fresh install", async () => {
    expect(await services.onboardingFlag.read()).toBe(false);
  });

  test.each([true, false])("reads %p after it is written", async (isDone) => {
    await services.onboardingFlag.write(!isDone);
    await services.onboardingFlag.write(isDone);

    expect(await services.onboardingFlag.read()).toBe(isDone);
  });
});

test("openConnection opens lovage.db, the file that existing installations use", async () => {
  await services.openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith("lovage.db");
});

test.each([
  ["hide", hide],
  ["preventAutoHide", preventAutoHideAsync],
])("splashScreen.%s calls expo-splash-screen", (methodName, expectedFunction) => {
  services.splashScreen[methodName]();

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
