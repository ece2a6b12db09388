import { CHALLENGING, GOOD } from "../constants/outcomes";
import { calculateFisherPValue } from "./fisherExact";
import { countOutcomes, countOutcomesAfterChallengingDay, filterByOutcome } from "./outcomeCounts";
import { countTagUses, listTopTags } from "./tags";

// A few yes/no answers produce false patterns easily, so a pattern must pass all three limits.
const MIN_GROUP_SIZE = 8;
const MIN_RATE_DIFFERENCE_PERCENT = 20;
const FAMILY_SIGNIFICANCE_LEVEL = 0.01;

const TOP_TAG_COUNT = 3;

// A pattern is { group, isPositive, others, subject }. group and others are { goodCount,
// loggedCount } for the days with and without subject, which is a weekday number or a tag.

/** weekdays is the result of countOutcomesByWeekday for checkIns. */
export function summarizePatterns({ checkIns, tags, weekdays }) {
  const taggedCheckIns = checkIns.filter(hasTags);

  return {
    afterChallengingDay: countOutcomesAfterChallengingDay(checkIns),
    tagPatterns: findTagPatterns(taggedCheckIns, tags),
    topTags: {
      [CHALLENGING]: listTopTags(filterByOutcome(taggedCheckIns, CHALLENGING), tags, TOP_TAG_COUNT),
      [GOOD]: listTopTags(filterByOutcome(taggedCheckIns, GOOD), tags, TOP_TAG_COUNT),
    },
    weekdayPatterns: findWeekdayPatterns(weekdays),
  };
}

export function findWeekdayPatterns(weekdays) {
  const total = {
    goodCount: weekdays.reduce((sum, { goodCount }) => sum + goodCount, 0),
    loggedCount: weekdays.reduce((sum, { loggedCount }) => sum + loggedCount, 0),
  };
  const comparisons = weekdays.map((counts) => compareWithOthers(counts.weekday, counts, total));

  return selectPatterns(comparisons);
}

/** Compares each tag among tagged days only, because people tag challenging days more often. */
export function findTagPatterns(checkIns, tags) {
  const taggedCheckIns = checkIns.filter(hasTags);
  const total = countOutcomes(taggedCheckIns);
  const loggedCounts = countTagUses(taggedCheckIns);
  const goodCounts = countTagUses(filterByOutcome(taggedCheckIns, GOOD));
  const comparisons = tags.map((tag) => {
    const counts = {
      goodCount: goodCounts.get(tag.id) ?? 0,
      loggedCount: loggedCounts.get(tag.id) ?? 0,
    };

    return compareWithOthers(tag, counts, total);
  });

  // Only testable tags count towards the family size.
  return selectPatterns(comparisons.filter(hasMinGroupSizes));
}

function hasTags({ tagIds }) {
  return tagIds.length > 0;
}

function hasMinGroupSizes({ group, others }) {
  return Math.min(group.loggedCount, others.loggedCount) >= MIN_GROUP_SIZE;
}

function compareWithOthers(subject, { goodCount, loggedCount }, total) {
  return {
    group: { goodCount, loggedCount },
    others: {
      goodCount: total.goodCount - goodCount,
      loggedCount: total.loggedCount - loggedCount,
    },
    subject,
  };
}

/** Returns the comparisons of one family that are patterns, the most significant first. */
function selectPatterns(comparisons) {
  const maxPValue = FAMILY_SIGNIFICANCE_LEVEL / comparisons.length;

  return comparisons
    .filter(hasMinGroupSizes)
    .filter(
      (comparison) =>
        Math.abs(calculateDifferencePercent(comparison)) >= MIN_RATE_DIFFERENCE_PERCENT
    )
    .map((comparison) => ({
      ...comparison,
      isPositive: calculateDifferencePercent(comparison) > 0,
      pValue: calculateFisherPValue(comparison.group, comparison.others),
    }))
    .filter(({ pValue }) => pValue < maxPValue)
    .sort((first, second) => first.pValue - second.pValue);
}

// One division of integers keeps a difference of exactly 20 points exact.
function calculateDifferencePercent({ group, others }) {
  const numerator = group.goodCount * others.loggedCount - others.goodCount * group.loggedCount;

  return (100 * numerator) / (group.loggedCount * others.loggedCount);
}
