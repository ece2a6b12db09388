import { createCheckIn, createTag } from "../../test/builders";
import { addDays } from "../../utils/localDates";
import { findTagPatterns, findWeekdayPatterns } from "../../utils/patterns";

describe("findWeekdayPatterns", () => {
  test.each([
    ["1 of 8 against 38 of 48", 8, [1, 7, 7, 6, 6, 6, 6]],
    ["3 of 12 against 54 of 72", 12, [3, 9, 9, 9, 9, 9, 9]],
    ["a difference of exactly 20 points", 100, [50, 70, 70, 70, 70, 70, 70]],
  ])("reports %s", (_name, loggedCount, goodCounts) => {
    expect(findWeekdayPatterns(createWeekdayCounts(goodCounts, loggedCount))).toMatchObject([
      { isPositive: false, subject: 0 },
    ]);
  });

  test.each([
    ["3 of 8 against 34 of 48, where p = 0.105", 8, [3, 6, 6, 6, 6, 5, 5]],
    ["a group of 7 days", 7, [0, 7, 7, 7, 7, 7, 7]],
    ["a significant difference of 19 points", 100, [51, 70, 70, 70, 70, 70, 70]],
    ["p = 0.003, above 0.01 / 7, even with only two weekdays logged", 10, [3, 10]],
  ])("does not report %s", (_name, loggedCount, goodCounts) => {
    expect(findWeekdayPatterns(createWeekdayCounts(goodCounts, loggedCount))).toEqual([]);
  });

  test("reports a weekday that goes well, with its counts", () => {
    expect(findWeekdayPatterns(createWeekdayCounts([4, 4, 4, 4, 4, 4, 12], 12))).toMatchObject([
      {
        group: { goodCount: 12, loggedCount: 12 },
        isPositive: true,
        others: { goodCount: 24, loggedCount: 72 },
        subject: 6,
      },
    ]);
  });
});

describe("findTagPatterns", () => {
  const tags = ["Walk", "Tired", "Travel", "Bored"].map((name) => createTag({ name }));

  test("compares a tag with the other tagged days only", () => {
    const checkIns = createTaggedCheckIns([
      { goodCount: 28, loggedCount: 31, tagIds: ["walk"] },
      { goodCount: 24, loggedCount: 46, tagIds: ["tired"] },
      { goodCount: 100, loggedCount: 100, tagIds: [] },
    ]);

    expect(
      findTagPatterns(checkIns, tags).find(({ subject }) => subject.id === "walk")
    ).toMatchObject({
      group: { goodCount: 28, loggedCount: 31 },
      isPositive: true,
      others: { goodCount: 24, loggedCount: 46 },
    });
  });

  test("reports nothing for a person who tags mostly challenging days", () => {
    const checkIns = createTaggedCheckIns([
      { goodCount: 2, loggedCount: 20, tagIds: ["walk"] },
      { goodCount: 2, loggedCount: 20, tagIds: ["tired"] },
      { goodCount: 100, loggedCount: 100, tagIds: [] },
    ]);

    expect(findTagPatterns(checkIns, tags)).toEqual([]);
  });

  test("reports p = 0.003 when only two of four tags are tested", () => {
    const checkIns = createTaggedCheckIns([
      { goodCount: 10, loggedCount: 10, tagIds: ["walk"] },
      { goodCount: 3, loggedCount: 10, tagIds: ["tired"] },
    ]);

    expect(findTagPatterns(checkIns, tags)).toHaveLength(2);
  });
});

/** goodCounts starts with Sunday. Weekdays past its end are unlogged. */
function createWeekdayCounts(goodCounts, loggedCount) {
  return Array.from({ length: 7 }, (_, weekday) => ({
    goodCount: goodCounts[weekday] ?? 0,
    loggedCount: weekday < goodCounts.length ? loggedCount : 0,
    weekday,
  }));
}

function createTaggedCheckIns(groups) {
  return groups
    .flatMap(({ goodCount, loggedCount, tagIds }) =>
      Array.from({ length: loggedCount }, (_, index) => ({
        outcome: index < goodCount ? "good" : "challenging",
        tagIds,
      }))
    )
    .map((fields, index) => createCheckIn({ ...fields, date: addDays("2026-01-01", index) }));
}
