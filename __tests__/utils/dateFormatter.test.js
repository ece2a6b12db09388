import { createDateFormatter } from "../../utils/dateFormatter";

test.each([
  ["en-US", "January 16, 2027"],
  ["en-GB", "16 January 2027"],
  ["de-DE", "16. Januar 2027"],
])("formats a date for %s", (languageTag, expectedText) => {
  expect(createDateFormatter({ languageTag }).formatDate("2027-01-16", "date")).toBe(expectedText);
});

test("uses the Gregorian year in a locale whose default calendar is Buddhist", () => {
  const { formatDate } = createDateFormatter({ languageTag: "th-TH" });

  expect(formatDate("2027-01", "monthAndYear")).toContain("2027");
});

test("formats weekday 0 as Sunday", () => {
  const { formatWeekday } = createDateFormatter({ languageTag: "en-US" });

  expect(formatWeekday(0, "shortWeekday")).toBe("Sun");
});
