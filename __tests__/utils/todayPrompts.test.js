import { DEFAULT_SETTINGS } from "../../constants/defaultSettings";
import { createCheckIns } from "../../test/builders";
import { selectTodayPrompt } from "../../utils/todayPrompts";

test("asks about an unlogged yesterday that was the first launch date", () => {
  expect(selectPrompt({ settings: { firstLaunchDate: "2027-01-20" } })).toBe("yesterday");
});

test("does not ask about a date before the first launch", () => {
  expect(selectPrompt({ settings: { firstLaunchDate: "2027-01-21" } })).toBeNull();
});

test("does not ask about a logged yesterday", () => {
  expect(selectPrompt({ outcomesByDate: { "2027-01-20": "challenging" } })).toBeNull();
});

test.each([
  ["2027-01-21", null],
  ["2027-01-20", "yesterday"],
])("after a dismissal on %s, selects %p", (yesterdayPromptDismissedOn, expectedName) => {
  expect(selectPrompt({ settings: { yesterdayPromptDismissedOn } })).toBe(expectedName);
});

test.each([
  ["00:00", "moveToYesterday"],
  ["03:59", "moveToYesterday"],
  ["04:00", "yesterday"],
])("with today logged at %s, selects %p", (checkInTime, expectedName) => {
  expect(selectPrompt({ checkInTime, outcomesByDate: { "2027-01-21": "good" } })).toBe(
    expectedName
  );
});

test("offers no move onto a logged yesterday", () => {
  const outcomesByDate = { "2027-01-20": "good", "2027-01-21": "good" };

  expect(selectPrompt({ checkInTime: "00:30", outcomesByDate })).toBeNull();
});

function selectPrompt({ checkInTime = null, outcomesByDate = {}, settings }) {
  return selectTodayPrompt({
    checkIns: createCheckIns(outcomesByDate),
    checkInTime,
    settings: { ...DEFAULT_SETTINGS, firstLaunchDate: "2027-01-01", ...settings },
    today: "2027-01-21",
  });
}
