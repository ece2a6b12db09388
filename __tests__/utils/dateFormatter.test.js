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

test.each([
  ["20:00", "en-US", false, /^8:00\sPM$/],
  ["00:05", "en-US", false, /^12:05\sAM$/],
  ["00:05", "en-US", true, /^00:05$/],
  ["20:00", "en-US", null, /^8:00\sPM$/],
  ["20:00", "de-DE", null, /^20:00$/],
])(
  "formatTime formats %s in %s with uses24HourClock %p",
  (time, languageTag, uses24HourClock, expectedPattern) => {
    expect(createDateFormatter({ languageTag, uses24HourClock }).formatTime(time)).toMatch(
      expectedPattern
    );
  }
);
