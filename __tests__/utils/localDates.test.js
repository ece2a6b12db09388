import {
  addDays,
  addMonths,
  countDaysBetween,
  getLastDateOfMonth,
  getWeekday,
  isValidDate,
  listDates,
  listWeekdays,
} from "../../utils/localDates";

test.each(["2027-01-08", "2028-02-29"])("isValidDate accepts %s", (value) => {
  expect(isValidDate(value)).toBe(true);
});

test.each(["2027-02-29", "2027-13-01", "2027-1-8", "2027-01-08T00:00", "today", "", undefined])(
  "isValidDate rejects %p",
  (value) => {
    expect(isValidDate(value)).toBe(false);
  }
);

test.each([
  ["2027-01-01", -1, "2026-12-31"],
  ["2027-02-28", 1, "2027-03-01"],
  ["2028-02-28", 1, "2028-02-29"],
])("addDays(%s, %i) is %s", (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test.each([
  ["2027-01", -1, "2026-12"],
  ["2027-12", 1, "2028-01"],
])("addMonths(%s, %i) is %s", (month, monthCount, expectedMonth) => {
  expect(addMonths(month, monthCount)).toBe(expectedMonth);
});

test("countDaysBetween counts a leap day", () => {
  expect(countDaysBetween("2028-02-28", "2028-03-01")).toBe(2);
});

test("getLastDateOfMonth stays in the year for December", () => {
  expect(getLastDateOfMonth("2027-12")).toBe("2027-12-31");
});

test("getWeekday is 0 for a Sunday", () => {
  expect(getWeekday("2027-08-01")).toBe(0);
});

test("listDates includes startDate and endDate", () => {
  expect(listDates("2027-01-31", "2027-02-01")).toEqual(["2027-01-31", "2027-02-01"]);
});

test("listWeekdays starts with firstWeekday", () => {
  expect(listWeekdays(6)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});
