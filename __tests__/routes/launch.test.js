import { act, screen } from "@testing-library/react-native";
import { useFonts } from "expo-font";
import { createConsecutiveCheckIns } from "../../test/builders";
import { failStatements } from "../../test/database";
import { renderApp, renderAppOnDevice } from "../../test/renderApp";
import { advanceTime } from "../../test/rendering";
import { createSeededDevice } from "../../test/services";
import { getButton, pressButton } from "../../test/steps";

jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), useFonts: jest.fn() }));

const CHECK_INS = createConsecutiveCheckIns(2, "2027-01-20");
const LOAD_ERROR_TITLE = "Lovage couldn’t open your history";

beforeEach(() => {
  useFonts.mockReturnValue([true, null]);
});

describe("the splash screen", () => {
  test("stays until the data has loaded", async () => {
    const device = await createSeededDevice();
    device.openConnection.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 5000, device.connection))
    );

    await renderAppOnDevice(device);
    expect(device.splashScreen.hide).not.toHaveBeenCalled();
    expect(screen.queryByText(/./)).toBeNull();

    await advanceTime(5000);
    expect(device.splashScreen.hide).toHaveBeenCalled();
    expect(screen.getByText("How was today?")).toBeOnTheScreen();
  });

  test("stays while the fonts load", async () => {
    useFonts.mockReturnValue([false, null]);

    const { splashScreen } = await renderApp();

    expect(splashScreen.hide).not.toHaveBeenCalled();
  });

  test("hides when the fonts fail to load", async () => {
    useFonts.mockReturnValue([false, new Error("font not found")]);

    const { splashScreen } = await renderApp();

    expect(splashScreen.hide).toHaveBeenCalled();
  });
});

describe("the error screen", () => {
  test("replaces the splash screen when the database does not open", async () => {
    const device = await createSeededDevice();
    device.openConnection.mockRejectedValue(new Error("unable to open database file"));

    await renderAppOnDevice(device);

    expect(screen.getByText(LOAD_ERROR_TITLE)).toBeOnTheScreen();
    expect(device.splashScreen.hide).toHaveBeenCalled();
  });

  test("recovers from a failed read with Try again", async () => {
    const device = await createSeededDevice({ checkIns: CHECK_INS });
    const stopFailing = failStatements(device.connection, /FROM check_ins/);
    await renderAppOnDevice(device);

    stopFailing();
    await pressButton("Try again");

    expect(screen.getByLabelText("Current streak: 2 days")).toBeOnTheScreen();
  });

  test("recovers from a failed migration with Try again", async () => {
    const device = await createSeededDevice({ isFreshInstall: true });
    const stopFailing = failStatements(device.connection, /PRAGMA user_version =/);
    await renderAppOnDevice(device);

    stopFailing();
    await pressButton("Try again");

    expect(screen.getByLabelText("Page 1 of 3")).toBeOnTheScreen();
  });

  test("asks for an update when the database is from a newer version", async () => {
    const device = await createSeededDevice({ checkIns: CHECK_INS });
    await device.connection.execAsync("PRAGMA user_version = 999");

    await renderAppOnDevice(device);

    expect(screen.getByText("Lovage needs an update")).toBeOnTheScreen();
    expect(getButton("Try again")).toBeOnTheScreen();
  });
});

describe("a render error", () => {
  test("shows the error screen and is recorded", async () => {
    const { diagnostics, store } = await renderApp();

    causeRenderError(store);

    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
    expect(diagnostics.events).toContainEqual(expect.objectContaining({ type: "render-failed" }));
  });

  test("is cleared by Try again", async () => {
    const { store } = await renderApp({ checkIns: CHECK_INS });
    causeRenderError(store);

    act(() => store.setState({ checkIns: CHECK_INS }));
    await pressButton("Try again");

    expect(screen.getByLabelText("Current streak: 2 days")).toBeOnTheScreen();
  });
});

describe("a deep link", () => {
  test.each([
    "/badge/unknown",
    "/celebration",
    "/celebration?badgeIds=streak-365",
    "/day/2027-01-22",
    "/day/2026-02-30",
    "/day/yesterday",
    "/onboarding",
    "/unknown",
  ])("to %s opens Today", async (initialUrl) => {
    await renderApp({ initialUrl });

    expect(screen).toHavePathname("/");
    expect(screen.getByText("How was today?")).toBeOnTheScreen();
  });

  test("to a sheet closes to Today", async () => {
    await renderApp({ initialUrl: "/day/2027-01-20" });

    await pressButton("Close");

    expect(screen).toHavePathname("/");
  });
});

/** Makes Today throw during render. React reports the caught error through console.error. */
function causeRenderError(store) {
  act(() => store.setState({ checkIns: null }));
  expect(console.error).toHaveBeenCalled();
  console.error.mockClear();
}
