import { createCheckIns, createConsecutiveCheckIns } from "../../test/builders";
import {
  countOutcomesByMonth,
  countOutcomesByWeekday,
  summarizeStats,
} from "../../utils/statsSummary";

const OPTIONS = { maxStreakLength: 0, today: "2027-01-21" };

test("every rate is null without check-ins", () => {
  expect(summarizeStats({ ...OPTIONS, checkIns: [] })).toMatchObject({
    allTime: { goodRate: null },
    last7Days: { goodRate: null },
    last30Days: { goodRate: null },
  });
});

test.each([
  ["last7Days", "2027-01-15", "2027-01-14"],
  ["last30Days", "2026-12-23", "2026-12-22"],
])("%s counts the logged days from %s to today", (fieldName, startDate, excludedDate) => {
  const checkIns = createCheckIns({
    [excludedDate]: "good",
    [startDate]: "good",
    "2027-01-21": "challenging",
  });

  expect(summarizeStats({ ...OPTIONS, checkIns })[fieldName].goodRate).toBe(0.5);
});

test("a check-in after today does not count yet", () => {
  const checkIns = createConsecutiveCheckIns(2, "2027-01-22");

  expect(summarizeStats({ ...OPTIONS, checkIns })).toMatchObject({
    allTime: { loggedCount: 1 },
    bestStreak: 1,
    currentStreak: 1,
  });
});

test("bestStreak is at least maxStreakLength", () => {
  expect(summarizeStats({ ...OPTIONS, checkIns: [], maxStreakLength: 3 }).bestStreak).toBe(3);
});

test("a month without check-ins has a null rate, not 0", () => {
  const checkIns = createCheckIns({ "2026-11-30": "challenging", "2027-01-01": "good" });

  expect(countOutcomesByMonth(checkIns, "2027-01-21")).toMatchObject([
    { goodRate: 0, month: "2026-11" },
    { goodRate: null, month: "2026-12" },
    { goodRate: 1, month: "2027-01" },
  ]);
});

test.each([
  [6, 1],
  [0, 0],
  [1, 6],
])("with firstWeekday %i, a Sunday is counted at index %i", (firstWeekday, expectedIndex) => {
  const weekdays = countOutcomesByWeekday(createCheckIns({ "2027-08-01": "good" }), firstWeekday);

  expect(weekdays[expectedIndex]).toMatchObject({ goodCount: 1, weekday: 0 });
});
