import { importCsv, importTable } from "../../test/csvImport";
import { createArchive, CSV_SAMPLES, LOOP_ARCHIVE, OLD_LOOP_ARCHIVE } from "../../test/csvSamples";
import { parseImportSource } from "../../utils/import/importSource";
import { parseLoopHabit } from "../../utils/import/loopArchive";

describe("formats", () => {
  test.each([
    [
      "spreadsheet",
      [
        ["2026-12-03", "good", "Café", ["Picnic"]],
        ["2026-12-14", "challenging", null, []],
      ],
    ],
    [
      "daylio",
      [
        ["2026-12-03", "good", null, ["friends"]],
        ["2026-12-14", "challenging", "Long day\nOne\nTwo", ["work", "late shift"]],
      ],
    ],
    [
      "wayOfLife",
      [
        ["2026-12-03", "good", "Calm", []],
        ["2026-12-14", "challenging", null, []],
      ],
    ],
  ])("reads the check-ins of %s", (name, expectedCheckIns) => {
    expect(importCsv(CSV_SAMPLES[name]).checkIns).toEqual(expectedCheckIns);
  });

  test.each([
    ["withings", [["2026-12-14", 70]]],
    ["openScale", [["2026-12-03", 70.5]]],
    [
      "libra",
      [
        ["2026-12-03", 70.35],
        ["2026-12-14", 69.99],
      ],
    ],
  ])("reads the weights of %s", (name, weights) => {
    expect(importCsv(CSV_SAMPLES[name], { weightUnit: "kg" })).toEqual({
      checkIns: [],
      skippedRows: [],
      weights,
    });
  });

  test("finds a habit's notes under a header with full-width brackets", () => {
    const text = CSV_SAMPLES.wayOfLife.replace("(Eating)", "（Eating）");

    expect(importCsv(text).checkIns[0]).toEqual(["2026-12-03", "good", "Calm", []]);
  });

  test("takes only manual checkmarks from an old Loop export", () => {
    const [habit] = parseImportSource(OLD_LOOP_ARCHIVE).habits;

    expect(importTable(parseLoopHabit(habit)).checkIns).toEqual([["2026-12-15", "good", null, []]]);
  });

  test.each([
    ["semicolons and decimal commas", (text) => text.replaceAll(",", ";").replaceAll(".", ",")],
    ["tabs", (text) => text.replaceAll(",", "\t")],
    ["padded cells", (text) => text.replaceAll(",", " , ")],
    ["empty rows", (text) => text.replaceAll("\n", "\n\n,,,,\n")],
    ["a title", (text) => `My log, 2026\n\n${text}`],
    ["mixed line endings", (text) => `My log\r\n${text.replace("\n", "\r")}`],
    ["an upper-case header", (text) => text.replace(/.*/, (header) => header.toUpperCase())],
    ["trailing delimiters", (text) => text.replace(/\d$/gm, "$&,")],
    ["a full stop after a value", (text) => text.replace("Good", "good.")],
  ])("gives the same result with %s", (_, rewriteText) => {
    expect(importCsv(rewriteText(CSV_SAMPLES.spreadsheet))).toEqual(
      importCsv(CSV_SAMPLES.spreadsheet)
    );
  });
});

describe("misleading files", () => {
  test.each([
    ["a trend column", "Date,Weight trend,Weight (kg)\n2026-12-03,72,70.5"],
    ["a date in a note column", "Note,Date,Weight\n2026-01-01,2026-12-03,70.5"],
    ["a modification date", "Updated,Date,Weight\n2027-01-01,2026-12-03,70.5"],
    ["a comma between date and time", "Date;Weight\n2026-12-03, 07:15;70.5"],
    ["a goal in another unit", "Goal: lose 10 lb\nDate,Weight\n2026-12-03,70.5"],
    ["dates written as midnight UTC", "Date,Weight\n2026-12-03T00:00:00.000Z,70.5"],
  ])("finds the date and weight despite %s", (_, text) => {
    expect(importCsv(text, { weightUnit: "kg" }).weights).toEqual([["2026-12-03", 70.5]]);
  });

  test("keeps a quotation mark inside a note", () => {
    expect(importCsv('Date,Mood,Note\n2026-12-03,Good,A 6" roll').checkIns).toEqual([
      ["2026-12-03", "good", 'A 6" roll', []],
    ]);
  });

  test.each([
    ["Date,Weight (kg)\n2026-12-03,70,5", 2, "The comma in “70,5” splits it"],
    ["Date,Weight (kg),Note\n2026-12-03,70,5", 2, "The comma in “70,5” splits it"],
    ["Date,Weight (kg),Fat\n2026-12-03,70,5,", 2, "The comma in “70,5” splits it"],
    ["Date,Mood,Note,Tags\n2026-12-02,Good,,\n2026-12-03,Good,Tired, but fine,", 3, "more cells"],
    ["Date,Weight (st)\n2026-12-03,21.5", 2, "“21.5” is unclear in stones"],
    ["Date,Mood,Note\n2026-12-03,Good,Lunch\n2026-12-03,Bad,", 2, "the note “Lunch” is left out"],
    ["Date,Mood,Tags\n2026-12-03,Good,Tired|bored\n2026-12-03,Bad,Bored", 2, "the tag “Tired”"],
    ["Date,Mood,Note\n2026-12-02,Good,\n2026-12-03,,Lunch", 3, "note or tags have no outcome"],
    ["Date,Mood,Tags\n2026-12-02,Good,\n2026-12-03,,Tired", 3, "note or tags have no outcome"],
    ["Date,Mood,Note\n2026-12-02,Good,\n2026-12-03,,", 3, "It has no value"],
    [
      "Date,Mood\n14/12/2026,Good\n12/15/2026,Good",
      3,
      "“12/15/2026” has its day and month in another order",
    ],
    ["Date,Mood\n2026-12-03,Good\nTotal,1", 3, "“Total” isn’t a date"],
    ["Date,Mood\n2027-02-01,Good", 2, "“2027-02-01” is in the future"],
  ])("reports what is left out of %j", (text, rowNumber, expectedReason) => {
    expect(importCsv(text).skippedRows).toEqual([
      [rowNumber, expect.stringContaining(expectedReason)],
    ]);
  });
});

describe("refusals", () => {
  test.each([
    ["It is empty", " \n"],
    ["nothing under its first row", "Date,Mood\n"],
    ["Write each date in full", "Date,Mood\n46359,Good"],
    ["Row 2 has a quotation mark", 'Date,Mood,Note\n2026-12-03,Good,"Oops\n2026-12-04,Good,'],
    ["more than 100,000 rows", "2026-12-03,Good\n".repeat(100_001)],
    ["more than 200 columns", `2026-12-03${",Good".repeat(200)}`],
  ])("refuses text with “%s”", (expectedMessage, text) => {
    expect(() => importCsv(text)).toThrow(expectedMessage);
  });

  test.each([
    ["isn’t UTF-8 text", Uint8Array.of(0x43, 0x61, 0x66, 0xe9)],
    ["more than 25 MB", createArchive({ "Habits.csv": " ".repeat(26 * 1024 * 1024) })],
    ["incomplete or damaged", LOOP_ARCHIVE.slice(0, 200)],
    ["isn’t an export from Loop", createArchive({ "xl/workbook.xml": "<workbook/>" })],
  ])("refuses bytes with “%s”", (expectedMessage, bytes) => {
    expect(() => parseImportSource(bytes)).toThrow(expectedMessage);
  });
});
