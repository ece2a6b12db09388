import { screen } from "@testing-library/react-native";
import { readWeightEntries } from "../../storage/weightEntriesTable";
import { createCheckIn, createWeightEntries } from "../../test/builders";
import { CSV_SAMPLES, LOOP_ARCHIVE } from "../../test/csvSamples";
import { readNotesByDate, readOutcomesByDate } from "../../test/database";
import { renderApp } from "../../test/renderApp";
import {
  chooseFile,
  getButton,
  pickOption,
  pressButton,
  queryButton,
  selectOption,
} from "../../test/steps";

const AMBIGUOUS_DATE_CSV = "Date,Mood\n03/12/2026,Good";
const CUSTOM_VALUE_CSV = "Date,Mood\n2026-12-03,Steady";

describe("columns and values", () => {
  test("imports a spreadsheet with the preselected choices", async () => {
    const { connection } = await openFile(CSV_SAMPLES.spreadsheet);
    await finishImport();

    expect(await readOutcomesByDate(connection)).toEqual({
      "2026-12-03": "good",
      "2026-12-14": "challenging",
    });
  });

  test("takes the notes of the chosen Way of Life habit", async () => {
    const { connection } = await openFile(CSV_SAMPLES.wayOfLife);
    await pickOption("Outcome", "3");
    await finishImport();

    expect(await readNotesByDate(connection)).toEqual({ "2026-12-03": null, "2026-12-15": "Park" });
  });

  test("imports a value as the outcome that it is mapped to", async () => {
    const { connection } = await openFile(CUSTOM_VALUE_CSV);
    await selectOption("Challenging");
    await finishImport();

    expect(await readOutcomesByDate(connection)).toEqual({ "2026-12-03": "challenging" });
  });

  test("keeps the choices on Back from the preview", async () => {
    await openFile(CUSTOM_VALUE_CSV);
    await selectOption("Good");
    await pressButton("Preview");
    await pressButton("Back");

    expect(screen.getByRole("radio", { name: "Good" })).toBeChecked();
  });
});

describe("questions", () => {
  test.each([
    ["date order", AMBIGUOUS_DATE_CSV, /Day and month could be swapped/],
    ["weight unit", CSV_SAMPLES.openScale, /doesn’t name its weight unit/],
  ])("requires the %s before the preview", async (_, text, expectedMessage) => {
    await openFile(text);
    await pressButton("Preview");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test("reads dates in the chosen order", async () => {
    const { connection } = await openFile(AMBIGUOUS_DATE_CSV);
    await selectOption(/Mar 12/);
    await finishImport();

    expect(await readOutcomesByDate(connection)).toEqual({ "2026-03-12": "good" });
  });

  test("reads weights in the chosen unit", async () => {
    const { connection } = await openFile("Date,Weight\n2026-12-03,154.32");
    await selectOption("lb");
    await finishImport();

    expect(await readWeightEntries(connection)).toMatchObject([
      { date: "2026-12-03", valueKg: 70 },
    ]);
  });
});

describe("Loop", () => {
  test("offers only yes-or-no habits", async () => {
    await openFile(LOOP_ARCHIVE);

    expect(getButton("Mindful eating")).toBeOnTheScreen();
    expect(queryButton("Pages")).toBeNull();
  });

  test("imports the habit that is chosen after going back", async () => {
    const { connection } = await openFile(LOOP_ARCHIVE);
    await pressButton("Mindful eating");
    await pressButton("Back");
    await pressButton("散步");
    await finishImport();

    expect(await readOutcomesByDate(connection)).toEqual({ "2026-12-01": "good" });
  });

  test("names a habit without entries", async () => {
    await openFile(LOOP_ARCHIVE);
    await pressButton("Stretch");

    expect(screen.getByText("The habit “Stretch” has no entries.")).toBeOnTheScreen();
  });
});

describe("preview", () => {
  test.each([
    ["1 row is left out, in whole or in part", CSV_SAMPLES.wayOfLife, "“Blue” is set to Ignore"],
    ["1 date has several rows", CSV_SAMPLES.daylio, "The latest of 2 is used: row 2, “bad”"],
    [
      "1 note will be shortened to 280 characters",
      `Date,Mood,Note\n2026-12-03,Good,${"a".repeat(300)}`,
      "300 characters",
    ],
  ])("gives the details of “%s”", async (title, text, expectedDetail) => {
    await openFile(text);
    await pressButton("Preview");
    await pressButton(title);

    expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
  });

  test("names the unused columns", async () => {
    await openFile(CSV_SAMPLES.wayOfLife);
    await pressButton("Preview");

    expect(screen.getByText("Walk, Notes (Walk)")).toBeOnTheScreen();
  });
});

describe("export", () => {
  test("shares check-ins, with a formula-like note as text", async () => {
    const { sharing } = await renderApp({
      checkIns: [createCheckIn({ date: "2027-01-20", note: "=1+1" })],
      initialUrl: "/export",
    });
    await pressButton(/^Check-ins/);

    expect(sharing.shareText).toHaveBeenCalledWith({
      fileName: "lovage-check-ins-2027-01-21.csv",
      text: `\ufeffDate,Outcome,Note,Tags\r\n2027-01-20,Good,"'=1+1",`,
    });
  });

  test("shares weights in the unit of the settings", async () => {
    const { sharing } = await renderApp({
      initialUrl: "/export",
      settings: { weightEnabled: true, weightUnit: "lb" },
      weightEntries: createWeightEntries({ "2027-01-20": 70 }),
    });
    await pressButton(/^Weights/);

    expect(sharing.shareText).toHaveBeenCalledWith({
      fileName: "lovage-weights-2027-01-21.csv",
      text: "\ufeffDate,Weight (lb)\r\n2027-01-20,154.32",
    });
  });
});

async function openFile(content) {
  const services = await renderApp({ initialUrl: "/settings" });
  await chooseFile(services, "history", content);

  return services;
}

async function finishImport() {
  await pressButton("Preview");
  await pressButton("Import");
}
