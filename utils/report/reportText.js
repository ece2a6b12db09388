import {
  describeComebacks,
  describeTagPattern,
  describeWeekdayPattern,
  formatGoodShare,
} from "../patternText";
import { formatCount } from "../textFormats";

const MAX_PATTERN_COUNT = 5;

/** notes is a report's. Returns null when every note fits. */
export function describeOmittedNotes({ checkIns, totalCount }) {
  const omittedCount = totalCount - checkIns.length;

  if (omittedCount === 0) {
    return null;
  }

  return (
    `The newest ${checkIns.length} of ${totalCount} notes fit. ` +
    `${formatCount(omittedCount, "older note is", "older notes are")} left out.`
  );
}

/** Returns the sentences for a result of summarizePatterns, the most significant first. */
export function listPatternSentences({ afterChallengingDay, tagPatterns, weekdayPatterns }) {
  const patterns = [...weekdayPatterns, ...tagPatterns].sort(
    (first, second) => first.pValue - second.pValue
  );
  const omittedCount = patterns.length - MAX_PATTERN_COUNT;
  const sentences = patterns
    .slice(0, MAX_PATTERN_COUNT)
    .map((pattern) =>
      tagPatterns.includes(pattern)
        ? describeTagPatternWithCounts(pattern)
        : describeWeekdayPattern(pattern)
    );

  if (patterns.length === 0) {
    sentences.push("No weekday or tag clearly stands out in this period.");
  }

  if (omittedCount > 0) {
    sentences.push(
      `${formatCount(omittedCount, "more pattern is", "more patterns are")} left out for space.`
    );
  }

  if (afterChallengingDay.goodCount > 0) {
    sentences.push(describeComebacks(afterChallengingDay));
  }

  return sentences;
}

function describeTagPatternWithCounts(pattern) {
  return (
    `${describeTagPattern(pattern)} Good days: ${formatGoodShare(pattern.group)} with it, ` +
    `against ${formatGoodShare(pattern.others)} other tagged days.`
  );
}
