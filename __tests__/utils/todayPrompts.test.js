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

describe("the inactivity prompt", () => {
  test.each([
    ["2027-01-18", "yesterday"],
    ["2027-01-17", "inactivity"],
    ["2026-01-17", "inactivity"],
  ])("with the last check-in on %s, selects %p", (date, expectedName) => {
    expect(selectPrompt({ outcomesByDate: { [date]: "good" } })).toBe(expectedName);
  });

  test("ends when today is logged", () => {
    const outcomesByDate = { "2027-01-10": "good", "2027-01-21": "good" };

    expect(selectPrompt({ outcomesByDate })).not.toBe("inactivity");
  });
});

describe("the week prompt on a Sunday", () => {
  const options = { outcomesByDate: { "2027-01-16": "good" }, today: "2027-01-17" };

  test.each([
    [0, "week"],
    [1, null],
  ])("with firstWeekday %i, selects %p", (firstWeekday, expectedName) => {
    expect(selectPrompt({ ...options, firstWeekday })).toBe(expectedName);
  });

  test.each([
    ["2027-01-10", "week"],
    ["2027-01-17", null],
  ])("after a dismissal on %s, selects %p", (weekPromptDismissedOn, expectedName) => {
    expect(selectPrompt({ ...options, settings: { weekPromptDismissedOn } })).toBe(expectedName);
  });

  test("does not offer a week without check-ins", () => {
    const settings = { yesterdayPromptDismissedOn: "2027-01-17" };

    expect(selectPrompt({ settings, today: "2027-01-17" })).toBeNull();
  });
});

function selectPrompt({
  checkInTime = null,
  firstWeekday = 0,
  outcomesByDate = {},
  settings,
  today = "2027-01-21",
}) {
  return selectTodayPrompt({
    checkIns: createCheckIns(outcomesByDate),
    checkInTime,
    locale: { firstWeekday },
    settings: { ...DEFAULT_SETTINGS, firstLaunchDate: "2027-01-01", ...settings },
    today,
  });
}
