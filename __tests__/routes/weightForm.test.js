import { act, fireEvent, screen } from "@testing-library/react-native";
import { updateSettings } from "../../actions/settings";
import { readWeightEntries } from "../../storage/weightEntriesTable";
import { createWeightEntry } from "../../test/builders";
import { failStatements } from "../../test/database";
import { renderApp } from "../../test/renderApp";
import { enterText, getButton, pickDateTime, pressButton } from "../../test/steps";

const INPUT_LABEL = "Weight in kg";
const SETTINGS = { weightEnabled: true, weightUnit: "kg" };

let services;

describe("adding", () => {
  beforeEach(async () => {
    services = await renderApp({ initialUrl: "/weight", settings: SETTINGS });
    await pressButton("Add");
  });

  test("saves a value with a decimal comma on today's date", async () => {
    enterText(INPUT_LABEL, "93,5");

    await pressButton("Save");

    expect(getButton("Today, 93.5 kg")).toBeOnTheScreen();
  });

  test.each([
    ["Keep editing", "/weight/entry"],
    ["Discard", "/weight"],
  ])("Close asks about typed text, and %s leads to %s", async (answer, expectedPathname) => {
    enterText(INPUT_LABEL, "70");

    await pressButton("Close");
    await pressButton(answer);

    expect(screen).toHavePathname(expectedPathname);
  });

  test("still saves and closes after Keep editing", async () => {
    enterText(INPUT_LABEL, "70");
    await pressButton("Close");
    await pressButton("Keep editing");

    await pressButton("Save");

    expect(getButton("Today, 70.0 kg")).toBeOnTheScreen();
  });

  test("saves on the picked date", async () => {
    enterText(INPUT_LABEL, "70");
    await pickDateTime(/^Date/, "2027-01-16");

    await pressButton("Save");

    expect(getButton("Sat, Jan 16, 70.0 kg")).toBeOnTheScreen();
  });

  test("limits the picker to today", async () => {
    await pressButton(/^Date/);

    expect(screen.getByTestId("date-time-picker")).toHaveProp("maximumDate", "2027-01-21");
  });

  test.each([
    ["2027-01-22", "Choose today or an earlier date."],
    ["1899-12-31", "Choose a date in 1900 or later."],
  ])("blocks the date %s", async (date, expectedMessage) => {
    enterText(INPUT_LABEL, "70");
    await pickDateTime(/^Date/, date);

    await pressButton("Save");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readWeightEntries(services.connection)).toEqual([]);
  });

  test("removes the error once the value is valid", async () => {
    await pressButton("Save");
    expect(screen.getByText("Enter a weight.")).toBeOnTheScreen();

    enterText(INPUT_LABEL, "70");

    expect(screen.queryByText(/^Enter a/)).toBeNull();
  });

  test("a double tap on Save adds one entry and returns to the list", async () => {
    enterText(INPUT_LABEL, "70");

    fireEvent.press(getButton("Save"));
    await pressButton("Save");

    expect(await readWeightEntries(services.connection)).toHaveLength(1);
    expect(getButton("Today, 70.0 kg")).toBeOnTheScreen();
  });

  test("a failed save keeps the text and shows the toast", async () => {
    failStatements(services.connection, /INTO weight_entries/);
    enterText(INPUT_LABEL, "70");

    await pressButton("Save");

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue("70");
  });
});

describe("editing an entry of 150 lb in kg", () => {
  const entry = createWeightEntry({ date: "2027-01-21", valueKg: 68.04 });

  beforeEach(async () => {
    services = await renderApp({
      initialUrl: "/weight",
      settings: SETTINGS,
      weightEntries: [entry],
    });
    await pressButton("Today, 68.0 kg");
  });

  test("Save replaces the value", async () => {
    enterText(INPUT_LABEL, "69.2");

    await pressButton("Save");

    expect(await readWeightEntries(services.connection)).toEqual([{ ...entry, valueKg: 69.2 }]);
  });

  test("changing only the date keeps 150 lb", async () => {
    await pickDateTime(/^Date/, "2027-01-20");
    await pressButton("Save");

    await act(() => updateSettings(services, { weightUnit: "lb" }));

    expect(getButton("Yesterday, 150 lb")).toBeOnTheScreen();
  });

  test("Close asks before discarding a changed date", async () => {
    await pickDateTime(/^Date/, "2027-01-20");

    await pressButton("Close");

    expect(getButton("Keep editing")).toBeOnTheScreen();
  });

  test("Delete entry returns to the empty list and offers Undo", async () => {
    await pressButton("Delete entry");

    expect(screen.getByText("Log your first weight to see a trend.")).toBeOnTheScreen();
    expect(getButton("Undo")).toBeOnTheScreen();
  });
});
