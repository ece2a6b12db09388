import { createCheckIns } from "../../test/builders";
import {
  findByDate,
  getHistoryStartDate,
  replaceByDate,
  sliceLastDays,
  sliceMonth,
  sliceUntil,
} from "../../utils/datedRecords";

const FIRST = { date: "2026-12-31" };
const SECOND = { date: "2027-01-01" };
const THIRD = { date: "2027-01-31" };
const RECORDS = Object.freeze([FIRST, SECOND, THIRD]);

test("findByDate returns the record of a date", () => {
  expect(findByDate(RECORDS, "2027-01-01")).toBe(SECOND);
});

test.each(["2026-01-01", "2027-01-15", "2028-01-01"])("findByDate returns null for %s", (date) => {
  expect(findByDate(RECORDS, date)).toBeNull();
});

test("sliceUntil includes endDate", () => {
  expect(sliceUntil(RECORDS, "2027-01-01")).toEqual([FIRST, SECOND]);
});

test("sliceLastDays counts endDate as one of the days", () => {
  expect(sliceLastDays(RECORDS, "2027-01-07", 7)).toEqual([SECOND]);
});

test("sliceMonth includes the first and last date of the month", () => {
  expect(sliceMonth(RECORDS, "2027-01")).toEqual([SECOND, THIRD]);
});

test("replaceByDate inserts a new date in order", () => {
  const record = { date: "2027-01-15" };

  expect(replaceByDate(RECORDS, record.date, [record])).toEqual([FIRST, SECOND, record, THIRD]);
});

test("replaceByDate removes a date when replacements is empty", () => {
  expect(replaceByDate(RECORDS, "2027-01-01", [])).toEqual([FIRST, THIRD]);
});

describe("getHistoryStartDate on 2027-01-31", () => {
  test.each([
    ["is the date of the first check-in", { "2026-11-03": "good" }, "2026-11-03"],
    ["is today without check-ins", {}, "2027-01-31"],
    ["is today when the first check-in is after today", { "2027-02-01": "good" }, "2027-01-31"],
  ])("%s", (_, outcomesByDate, expectedDate) => {
    expect(getHistoryStartDate(createCheckIns(outcomesByDate), "2027-01-31")).toBe(expectedDate);
  });
});
