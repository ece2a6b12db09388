import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createCheckIn } from "../../test/builders";
import { readOutcomesByDate } from "../../test/database";
import { renderApp, renderAppOnDevice } from "../../test/renderApp";
import { waitUntilIdle } from "../../test/rendering";
import { createSeededDevice } from "../../test/services";
import {
  changeAppState,
  getButton,
  isSwitchOn,
  pressButton,
  queryButton,
  setSwitch,
} from "../../test/steps";

const NOTE = "A private note";
const DAY_URL = "/day/2027-01-05";
const USER_DATA = {
  checkIns: [createCheckIn({ date: "2027-01-05", note: NOTE })],
  settings: { appLockEnabled: true, reminderEnabled: true },
};

describe("the setting", () => {
  test.each([
    [true, "granted", true],
    [true, "denied", false],
    [true, "unavailable", false],
    [false, "granted", false],
    [false, "denied", true],
    [false, "unavailable", false],
  ])(
    "switched to %p with authentication %s, it and screen privacy are %p",
    async (isOn, result, expectedValue) => {
      const { authentication, screenPrivacy } = await renderApp({
        initialUrl: "/settings",
        settings: { appLockEnabled: !isOn },
      });
      authentication.authenticate.mockResolvedValue(result);

      await setSwitch("App lock", isOn);

      expect(isSwitchOn("App lock")).toBe(expectedValue);
      expect(screenPrivacy.setEnabled).toHaveBeenLastCalledWith(expectedValue);
    }
  );
});

describe("at launch", () => {
  test("the app is locked, and prompts once", async () => {
    const { authentication } = await renderLockedApp();

    expect(getButton("Unlock")).toBeOnTheScreen();
    expect(screen.queryAllByRole("tab", { includeHiddenElements: true })).toEqual([]);
    expect(authentication.authenticate).toHaveBeenCalledTimes(1);
  });

  test("a deep link opens only after unlocking", async () => {
    const services = await renderLockedApp(DAY_URL);
    expect(screen.queryByText(NOTE)).toBeNull();

    await unlockApp(services);

    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  test("a short time in the background does not unlock it", async () => {
    await suspendApp(await renderLockedApp(), 1);

    expect(getButton("Unlock")).toBeOnTheScreen();
  });

  test.each([
    ["the phone no longer has a screen lock", async () => "unavailable"],
    ["the prompt cannot be shown", () => Promise.reject(new Error("no prompt"))],
  ])("the owner is not locked out when %s", async (_name, authenticate) => {
    const { authentication } = await renderLockedApp();
    authentication.authenticate.mockImplementation(authenticate);

    await pressButton("Unlock");

    expect(screen.getByRole("tab", { name: "Today" })).toBeOnTheScreen();
  });
});

describe("after unlocking", () => {
  test.each([
    [59, "background", false],
    [60, "background", true],
    [-1, "background", true],
    [600, "inactive", false],
  ])("after %i seconds in the state %s, locked is %p", async (seconds, appState, isLocked) => {
    await suspendApp(await renderUnlockedApp(), seconds, appState);

    expect(queryButton("Unlock") !== null).toBe(isLocked);
  });

  test.each(["inactive", "background"])(
    "the content is covered in the state %s",
    async (appState) => {
      const services = await renderUnlockedApp(DAY_URL);
      expect(screen.getByText(NOTE)).toBeOnTheScreen();

      await changeAppState(services, appState);

      expect(screen.queryByText(NOTE)).toBeNull();
    }
  );

  test("the lock covers an open sheet, which is still open afterwards", async () => {
    const services = await renderRelockedApp(DAY_URL);
    expect(screen.queryByText(NOTE)).toBeNull();

    await unlockApp(services);

    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  test("the lock covers a link that arrives while it is locked", async () => {
    await renderRelockedApp();

    act(() => router.navigate(DAY_URL));
    await waitUntilIdle();

    expect(screen.queryByText(NOTE)).toBeNull();
    expect(getButton("Unlock")).toBeOnTheScreen();
  });
});

test.each([
  ["at launch", renderLockedApp],
  ["after a timeout", renderRelockedApp],
])("a notification answer %s is saved only after unlocking", async (_name, renderLocked) => {
  const services = await renderLocked();
  act(() => {
    services.reminderTray.respond({ date: "2027-01-21", outcome: "good" });
  });
  await waitUntilIdle();
  expect(await readOutcomesByDate(services.connection)).not.toHaveProperty("2027-01-21");

  await unlockApp(services);

  expect(await readOutcomesByDate(services.connection)).toHaveProperty("2027-01-21", "good");
});

async function renderLockedApp(initialUrl) {
  const device = await createSeededDevice(USER_DATA);
  device.authentication.authenticate.mockResolvedValue("denied");

  return renderAppOnDevice(device, initialUrl);
}

/** Grants the prompt at launch, and denies later ones. */
async function renderUnlockedApp(initialUrl) {
  const services = await renderApp({ ...USER_DATA, initialUrl });
  services.authentication.authenticate.mockResolvedValue("denied");

  return services;
}

async function renderRelockedApp(initialUrl) {
  const services = await renderUnlockedApp(initialUrl);
  await suspendApp(services, 60);

  return services;
}

async function suspendApp(services, seconds, appState = "background") {
  const resumedAt = new Date(services.clock.getNow().getTime() + seconds * 1000);

  await changeAppState(services, appState);
  services.clock.setNow(resumedAt.toISOString());
  await changeAppState(services, "active");
}

async function unlockApp({ authentication }) {
  authentication.authenticate.mockResolvedValueOnce("granted");
  await pressButton("Unlock");
}
