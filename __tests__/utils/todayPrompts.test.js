import { DEFAULT_SETTINGS } from "../../constants/defaultSettings";
import { createCheckIns, createConsecutiveCheckIns } from "../../test/builders";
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

describe("after a check-in at 00:30", () => {
  const options = { checkInTime: "00:30", outcomesByDate: { "2027-01-21": "good" } };

  test("the move is no longer offered at noon", () => {
    expect(selectPrompt({ ...options, currentTime: "12:00" })).toBe("yesterday");
  });

  test("the move is offered although the question about yesterday was dismissed", () => {
    const settings = { yesterdayPromptDismissedOn: "2027-01-21" };

    expect(selectPrompt({ ...options, settings })).toBe("moveToYesterday");
  });

  test("dismissing the move reveals no other prompt", () => {
    expect(
      selectPrompt({ ...options, settings: { movePromptDismissedOn: "2027-01-21" } })
    ).toBeNull();
  });
});

test.each([
  [{ exportPromptShownOn: "2027-01-21" }, "export"],
  [{ exportPromptShownOn: "2027-01-20" }, null],
  [{ exportPromptShownOn: "2026-10-24" }, null],
  [{ exportPromptShownOn: "2026-10-23" }, "export"],
  [{ weekPromptShownOn: "2027-01-21" }, null],
  [{ yesterdayPromptShownOn: "2027-01-21" }, null],
])("with 30 check-ins and %p, selects %p", (settings, expectedName) => {
  expect(selectPrompt({ checkIns: createConsecutiveCheckIns(30, "2027-01-20"), settings })).toBe(
    expectedName
  );
});

describe("the inactivity prompt", () => {
  test.each([
    ["2027-01-18", "yesterday"],
    ["2027-01-17", "inactivity"],
    ["2026-01-17", "inactivity"],
  ])("with the last check-in on %s, selects %p", (date, expectedName) => {
    expect(selectPrompt({ outcomesByDate: { [date]: "good" } })).toBe(expectedName);
  });

  test("is followed by no other prompt when today is logged", () => {
    const outcomesByDate = { "2027-01-10": "good", "2027-01-21": "good" };

    expect(selectPrompt({ checkInTime: "09:00", outcomesByDate })).toBeNull();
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

  test("is not repeated on Monday", () => {
    const outcomesByDate = { "2027-01-16": "good", "2027-01-17": "good" };
    const settings = { weekPromptShownOn: "2027-01-17" };

    expect(selectPrompt({ outcomesByDate, settings, today: "2027-01-18" })).toBeNull();
  });

  test("does not offer a week without check-ins", () => {
    const settings = { yesterdayPromptDismissedOn: "2027-01-17" };

    expect(selectPrompt({ settings, today: "2027-01-17" })).toBeNull();
  });
});

function selectPrompt({
  checkInTime = null,
  currentTime = "11:59",
  firstWeekday = 0,
  outcomesByDate = {},
  checkIns = createCheckIns(outcomesByDate),
  settings,
  today = "2027-01-21",
}) {
  return selectTodayPrompt({
    checkInLocalTime: checkInTime && { date: today, time: checkInTime },
    checkIns,
    currentTime,
    locale: { firstWeekday },
    settings: { ...DEFAULT_SETTINGS, firstLaunchDate: "2027-01-01", ...settings },
    today,
  });
}
