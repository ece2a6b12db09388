import { fireEvent, screen } from "@testing-library/react-native";
import { StatusBar } from "expo-status-bar";
import { useColorScheme } from "react-native";
import appManifest from "../../app.json";
import { PALETTES } from "../../design";
import { readWeightEntries } from "../../storage/weightEntriesTable";
import { createWeightEntries } from "../../test/builders";
import { failStatements } from "../../test/database";
import { renderApp } from "../../test/renderApp";
import {
  enterText,
  getButton,
  isSwitchOn,
  openTab,
  pickOption,
  pressButton,
  queryButton,
  setSwitch,
} from "../../test/steps";

const CONFIRMATION_LABEL = "Type DELETE to confirm";

test("turning weight off hides it and keeps its entries", async () => {
  const weightEntries = createWeightEntries({ "2027-01-20": 70 });
  const { connection } = await renderApp({
    initialUrl: "/settings",
    settings: { weightEnabled: true },
    weightEntries,
  });

  await setSwitch("Weight tracking", false);
  await openTab("Stats");

  expect(queryButton("Weight")).toBeNull();
  expect(await readWeightEntries(connection)).toEqual(weightEntries);
});

test("a switch whose save fails reverts and shows the toast", async () => {
  const { connection } = await renderApp({ initialUrl: "/settings" });
  failStatements(connection, /INTO settings/);

  await setSwitch("Weight tracking", true);

  expect(isSwitchOn("Weight tracking")).toBe(false);
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
});

describe("appearance", () => {
  afterEach(() => useColorScheme.mockReturnValue("light"));

  test("dark applies to system views, the window, the status bar and the time picker", async () => {
    const { appearance } = await renderApp({
      initialUrl: "/settings",
      settings: { reminderEnabled: true },
    });
    await pressButton(/^Time/);

    await pickOption("Appearance", "dark");

    expect(appearance.setMode).toHaveBeenLastCalledWith("dark");
    expect(appearance.setWindowBackground).toHaveBeenLastCalledWith(PALETTES.dark.background);
    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe("light");
    expect(screen.getByTestId("date-time-picker")).toHaveProp("colorScheme", "dark");
  });

  test.each([
    ["system", "dark"],
    ["light", "light"],
  ])("%s on a dark phone uses the %s palette", async (appearance, expectedScheme) => {
    useColorScheme.mockReturnValue("dark");

    await renderApp({ initialUrl: "/settings", settings: { appearance } });

    expect(screen.getByText("Export data")).toHaveStyle({ color: PALETTES[expectedScheme].text });
  });
});

describe("export", () => {
  test("a double tap opens one share sheet", async () => {
    const { sharing } = await renderApp({ initialUrl: "/export" });

    fireEvent.press(getButton(/^Backup file/));
    await pressButton(/^Backup file/);

    expect(sharing.files).toMatchObject([{ fileName: "lovage-2027-01-21.json" }]);
  });

  test("a failure shows a toast", async () => {
    const { sharing } = await renderApp({ initialUrl: "/export" });
    sharing.shareText.mockRejectedValue(new Error("disk is full"));

    await pressButton(/^Backup file/);

    expect(screen.getByText("Couldn’t share the file, try again")).toBeOnTheScreen();
  });
});

describe("delete all data", () => {
  test("is disabled until DELETE is typed in full", async () => {
    await renderApp({ initialUrl: "/delete-data" });

    enterText(CONFIRMATION_LABEL, "DELET");

    expect(getButton("Delete everything")).toBeDisabled();
  });

  test("asks for capital letters when delete is typed in lower case", async () => {
    await renderApp({ initialUrl: "/delete-data" });

    enterText(CONFIRMATION_LABEL, "delete");

    expect(screen.getByText("Use capital letters: DELETE")).toBeOnTheScreen();
  });

  test("offers an export first", async () => {
    const { sharing } = await renderApp({ initialUrl: "/delete-data" });

    await pressButton("Export a copy first");

    expect(sharing.files).toHaveLength(1);
  });

  test("stays open with the toast when it fails", async () => {
    const { connection } = await renderApp({ initialUrl: "/delete-data" });
    failStatements(connection, /DELETE FROM/);

    enterText(CONFIRMATION_LABEL, "DELETE");
    await pressButton("Delete everything");

    expect(screen).toHavePathname("/delete-data");
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  });
});

describe("About", () => {
  test("shows the version and says that Lovage is not medical care", async () => {
    await renderApp({ initialUrl: "/about" });

    expect(screen.getByText(`Version ${appManifest.expo.version}`)).toBeOnTheScreen();
    expect(screen.getByText("Lovage is not medical care")).toBeOnTheScreen();
  });

  test("opens the privacy page", async () => {
    await renderApp({ initialUrl: "/about" });

    await pressButton("Privacy");

    expect(screen.getByText("Everything stays on your phone")).toBeOnTheScreen();
  });

  test("turning diagnostics off discards the queued events", async () => {
    const { diagnostics } = await renderApp({ initialUrl: "/about" });
    await diagnostics.record({ type: "save-failed" });

    await setSwitch("Diagnostics", false);

    expect(isSwitchOn("Diagnostics")).toBe(false);
    expect(diagnostics.events).toEqual([]);
  });
});

describe("Find support", () => {
  test("lists the phone's region first", async () => {
    await renderApp({ initialUrl: "/settings", locale: { regionCode: "IE" } });

    await pressButton("Find support");

    const [, firstRegionHeading] = screen.getAllByRole("heading");
    expect(firstRegionHeading).toHaveTextContent("Ireland");
  });

  test("calls a tapped line", async () => {
    const { links } = await renderApp({ initialUrl: "/support" });

    await pressButton(/^ANAD/);

    expect(links.openUrl).toHaveBeenCalledWith("tel:18883757767");
  });

  test("says so when the call cannot start", async () => {
    const { links } = await renderApp({ initialUrl: "/support" });
    links.openUrl.mockRejectedValue(new Error("no handler for tel:"));

    await pressButton(/^ANAD/);

    expect(screen.getByText(/^The call didn’t start/)).toBeOnTheScreen();
  });
});
