import { assert, property } from "fast-check";
import { BADGE_DEFINITIONS } from "../../constants/badgeDefinitions";
import { historyArbitrary, PROPERTY_OPTIONS } from "../../test/arbitraries";
import { createCheckIns, createConsecutiveCheckIns, createEarnedBadge } from "../../test/builders";
import { listExpectedBadgeIds } from "../../test/referenceRules";
import {
  findNewBadges,
  findNextBadge,
  findThresholdDate,
  listBadgeStatuses,
} from "../../utils/badgeRules";
import { calculateBestStreak } from "../../utils/streaks";

const TODAY = "2027-01-21";

describe("findNewBadges", () => {
  test.each([
    ["streak-3", 3],
    ["streak-7", 7],
    ["streak-14", 14],
    ["streak-30", 30],
    ["streak-60", 60],
    ["streak-100", 100],
    ["streak-365", 365],
    ["total-good-10", 10],
    ["total-good-50", 50],
    ["total-good-100", 100],
    ["total-logged-30", 30],
  ])("awards %s on good day %i and not before", (badgeId, dayCount) => {
    expect(findNewBadgeIds(createConsecutiveCheckIns(dayCount - 1, TODAY))).not.toContain(badgeId);
    expect(findNewBadgeIds(createConsecutiveCheckIns(dayCount, TODAY))).toContain(badgeId);
  });

  test("counts challenging days as logged days", () => {
    expect(findNewBadgeIds(createConsecutiveCheckIns(30, TODAY, "challenging"))).toEqual([
      "total-logged-30",
    ]);
  });

  test("awards no Comeback across an unlogged date", () => {
    const checkIns = createCheckIns({ "2027-01-19": "challenging", "2027-01-21": "good" });

    expect(findNewBadgeIds(checkIns)).toEqual([]);
  });

  test("does not award an earned badge again", () => {
    expect(findNewBadgeIds(createConsecutiveCheckIns(4, TODAY), ["streak-3"])).toEqual([]);
  });

  test("equals the reference for any history", () => {
    assert(
      property(historyArbitrary, ({ checkIns, outcomes, today }) => {
        expect(findNewBadgeIds(checkIns, [], today)).toEqual(listExpectedBadgeIds(outcomes));
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe("findThresholdDate", () => {
  const checkIns = createConsecutiveCheckIns(5, "2027-01-05");

  test("returns the date on which the threshold was first met", () => {
    expect(findThresholdDate(checkIns, { kind: "streak", threshold: 3 })).toBe("2027-01-03");
  });

  test("returns null when the threshold was never met", () => {
    expect(findThresholdDate(checkIns, { kind: "streak", threshold: 7 })).toBeNull();
  });
});

describe("findNextBadge", () => {
  test("skips Comeback, although it has the fewest days remaining", () => {
    expect(selectNextBadge([], [])).toMatchObject({ id: "streak-3", progress: 0 });
  });

  test("returns the badge with the fewest days remaining", () => {
    const checkIns = createConsecutiveCheckIns(6, "2027-01-10");

    expect(selectNextBadge(checkIns, ["streak-3"])).toMatchObject({
      id: "total-good-10",
      progress: 6,
    });
  });

  test("breaks a tie in definition order", () => {
    const checkIns = [
      ...createConsecutiveCheckIns(3, "2027-01-10"),
      ...createConsecutiveCheckIns(2, TODAY),
    ];

    expect(selectNextBadge(checkIns, ["streak-3"])).toMatchObject({ id: "streak-7", progress: 2 });
  });

  test("returns null when every badge is earned", () => {
    const earnedIds = BADGE_DEFINITIONS.map(({ id }) => id);

    expect(selectNextBadge([], earnedIds)).toBeNull();
  });
});

function findNewBadgeIds(checkIns, earnedIds = [], today = TODAY) {
  const bestStreak = calculateBestStreak(checkIns, today);
  const earnedBadges = earnedIds.map((badgeId) => createEarnedBadge(badgeId, today));

  return findNewBadges({ bestStreak, checkIns, earnedBadges, today }).map(({ id }) => id);
}

function selectNextBadge(checkIns, earnedIds) {
  const earnedBadges = earnedIds.map((badgeId) => createEarnedBadge(badgeId, TODAY));

  return findNextBadge(listBadgeStatuses({ checkIns, earnedBadges, today: TODAY }));
}
