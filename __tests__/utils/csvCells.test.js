import { listPlausibleOrders, parseDateCell, parseTimeCell } from "../../utils/csv/dateCells";
import { parseTagsCell, truncateText } from "../../utils/csv/textCells";
import { parseWeightCell } from "../../utils/csv/weightCells";

test.each([
  "2026-12-03",
  "2026/12/3",
  "20261203",
  "2026-12-03T07:15:00+05:30",
  "3 Dec 2026",
  "03-Dec-26",
  "Thursday, December 3rd, 2026",
  "Dec 3, 2026 at 7:15 PM",
  "2026年12月3日",
  "3.12.2026",
])("reads %s as 3 December 2026", (text) => {
  expect(parseDateCell(text).datesByOrder.dayFirst).toBe("2026-12-03");
});

test.each(["", "3 December", "2026-02-30", "46359", "70.5", "Total"])(
  "finds no date in %j",
  (text) => {
    expect(parseDateCell(text)).toBeNull();
  }
);

test.each([
  ["12:05 am", "00:05:00"],
  ["12:05 PM", "12:05:00"],
  ["7:15:30", "07:15:30"],
])("reads the time %s as %s", (text, expectedTime) => {
  expect(parseTimeCell(text).time).toBe(expectedTime);
});

test.each([
  [["03/12/2026", "14/12/2026"], ["dayFirst"]],
  [["12/03/2026", "12/14/2026"], ["monthFirst"]],
  [["03/12/2026"], ["dayFirst", "monthFirst"]],
  [["26-12-03"], ["dayFirst", "yearFirst"]],
])("the dates %j can be read as %j", (texts, expectedOrders) => {
  expect(listPlausibleOrders(texts).map(({ order }) => order)).toEqual(expectedOrders);
});

test.each([
  ["70.5", 70.5],
  ["70,5", 70.5],
  ["7.05E+01", 70.5],
  ["154.32 LBS", 70],
  ["11 st 4 lb", 71.67],
  ["11st4", 71.67],
  ["11 stone", 69.85],
])("reads the weight %s as %d kg", (cell, valueKg) => {
  expect(parseWeightCell(cell, "kg")).toEqual({ valueKg });
});

test.each([
  ["n/a", "“n/a” isn’t a weight in kg or lb"],
  ["705", "“705” isn’t between 20 and 400 kg"],
  ["11.4 st", "“11.4 st” is unclear in stones. Write it like 11 st 4 lb"],
])("skips the weight %s", (cell, skipReason) => {
  expect(parseWeightCell(cell, "kg")).toEqual({ skipReason });
});

test.each([
  ["work | tea, cake", ["work", "tea, cake"]],
  ["work, tea; cake", ["work", "tea", "cake"]],
  ["-", []],
])("splits the tags %j", (cell, expectedNames) => {
  expect(parseTagsCell(cell)).toEqual(expectedNames);
});

test("truncates before an emoji instead of inside it", () => {
  expect(truncateText("ab😀", 3)).toBe("ab");
});
