import { assert, property } from "fast-check";
import { historyArbitrary, PROPERTY_OPTIONS } from "../../test/arbitraries";
import { createCheckIns, createConsecutiveCheckIns } from "../../test/builders";
import {
  calculateExpectedBestStreak,
  calculateExpectedCurrentStreak,
} from "../../test/referenceRules";
import { calculateBestStreak, calculateCurrentStreak } from "../../utils/streaks";

describe("calculateCurrentStreak on 2027-01-08", () => {
  test.each([
    ["is 0 without check-ins", {}, 0],
    ["includes today", { "2027-01-07": "good", "2027-01-08": "good" }, 2],
    ["starts from yesterday when today is unlogged", { "2027-01-07": "good" }, 1],
    ["is 0 when today is challenging", { "2027-01-07": "good", "2027-01-08": "challenging" }, 0],
    ["is 0 when today and yesterday are unlogged", { "2027-01-06": "good" }, 0],
    ["stops at an unlogged date", { "2027-01-06": "good", "2027-01-08": "good" }, 1],
    ["stops at a challenging date", { "2027-01-07": "challenging", "2027-01-08": "good" }, 1],
    ["ignores a date after today", { "2027-01-08": "good", "2027-01-09": "good" }, 1],
  ])("%s", (_, outcomesByDate, expectedLength) => {
    expect(calculateCurrentStreak(createCheckIns(outcomesByDate), "2027-01-08")).toBe(
      expectedLength
    );
  });
});

test("the current streak continues through a leap day", () => {
  const checkIns = createCheckIns({
    "2028-02-28": "good",
    "2028-02-29": "good",
    "2028-03-01": "good",
  });

  expect(calculateCurrentStreak(checkIns, "2028-03-01")).toBe(3);
});

test("the current streak equals the reference for any history", () => {
  assert(
    property(historyArbitrary, ({ checkIns, outcomes, today }) => {
      expect(calculateCurrentStreak(checkIns, today)).toBe(
        calculateExpectedCurrentStreak(outcomes)
      );
    }),
    PROPERTY_OPTIONS
  );
});

describe("calculateBestStreak", () => {
  test("returns the longest run", () => {
    const checkIns = [
      ...createConsecutiveCheckIns(4, "2027-01-02"),
      ...createConsecutiveCheckIns(2, "2027-01-08"),
    ];

    expect(calculateBestStreak(checkIns, "2027-01-08")).toBe(4);
  });

  test("returns maxStreakLength when it exceeds the longest run", () => {
    expect(calculateBestStreak(createConsecutiveCheckIns(2, "2027-01-08"), "2027-01-08", 3)).toBe(
      3
    );
  });

  test("equals the reference for any history", () => {
    assert(
      property(historyArbitrary, ({ checkIns, outcomes, today }) => {
        expect(calculateBestStreak(checkIns, today)).toBe(calculateExpectedBestStreak(outcomes));
      }),
      PROPERTY_OPTIONS
    );
  });
});
