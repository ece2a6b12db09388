import { createCheckIns } from "../../test/builders";
import { getWeekLimits, summarizeWeek } from "../../utils/weekSummary";

const TODAY = "2027-01-21";

test.each([
  [0, "2027-01-10"],
  [1, "2027-01-11"],
  [6, "2027-01-09"],
])("with firstWeekday %i, the last full week starts on %s", (firstWeekday, expectedDate) => {
  const checkIns = createCheckIns({ "2026-12-01": "good" });

  expect(getWeekLimits({ checkIns, firstWeekday, today: TODAY }).initialStartDate).toBe(
    expectedDate
  );
});

test("a history that started this week has only this week", () => {
  const checkIns = createCheckIns({ "2027-01-19": "good" });

  expect(getWeekLimits({ checkIns, firstWeekday: 0, today: TODAY })).toEqual({
    firstStartDate: "2027-01-17",
    initialStartDate: "2027-01-17",
    lastStartDate: "2027-01-17",
  });
});

test("counts each date in its own week, across a new year", () => {
  const checkIns = createCheckIns({
    "2026-12-19": "good",
    "2026-12-20": "challenging",
    "2026-12-26": "challenging",
    "2026-12-27": "good",
    "2027-01-02": "challenging",
    "2027-01-03": "good",
  });

  expect(
    summarizeWeek({ checkIns, startDate: "2026-12-27", tags: [], today: TODAY })
  ).toMatchObject({
    counts: { challengingCount: 1, goodCount: 1 },
    previousCounts: { challengingCount: 2, goodCount: 0 },
  });
});

test("does not count a check-in that is ahead of today", () => {
  const checkIns = createCheckIns({ "2027-01-21": "good", "2027-01-22": "good" });
  const { counts } = summarizeWeek({ checkIns, startDate: "2027-01-17", tags: [], today: TODAY });

  expect(counts.loggedCount).toBe(1);
});
