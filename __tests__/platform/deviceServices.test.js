import AsyncStorage from "@react-native-async-storage/async-storage";
import { notificationAsync, selectionAsync } from "expo-haptics";
import { getCalendars, getLocales } from "expo-localization";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { openDatabaseAsync } from "expo-sqlite";
import { AppState } from "react-native";
import { createDeviceServices } from "../../platform/deviceServices";
import { createFakeDevice } from "../../test/fakeDevice";

jest.mock("expo-haptics");
jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));
jest.mock("expo-splash-screen");
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

const services = createDeviceServices();

test.each(Object.keys(services))("the fake device implements every method of %s", (name) => {
  const fakeMethodNames = Object.keys(createFakeDevice()[name]);

  expect(fakeMethodNames).toEqual(expect.arrayContaining(Object.keys(services[name])));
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
