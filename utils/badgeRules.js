import { BADGE_DEFINITIONS } from "../constants/badgeDefinitions";
import { sliceUntil } from "./datedRecords";
import { findPartitionIndex } from "./ordering";
import { countOutcomes, countOutcomesAfterChallengingDay } from "./outcomeCounts";
import { calculateBestStreak, calculateCurrentStreak } from "./streaks";

/** Returns the definitions whose threshold is met by today and that are not in earnedBadges. */
export function findNewBadges({ bestStreak, checkIns, earnedBadges, today }) {
  const history = sliceUntil(checkIns, today);
  const earnedIds = new Set(earnedBadges.map(({ badgeId }) => badgeId));

  return BADGE_DEFINITIONS.filter(
    (badge) =>
      !earnedIds.has(badge.id) && measureProgress(badge, history, bestStreak) >= badge.threshold
  );
}

/** Returns the first date on which checkIns meet the threshold of badge, or null. */
export function findThresholdDate(checkIns, badge) {
  const index = findPartitionIndex(checkIns, ({ date }) => {
    const history = sliceUntil(checkIns, date);

    return measureProgress(badge, history, calculateBestStreak(history, date)) >= badge.threshold;
  });

  return checkIns[index]?.date ?? null;
}

/** Returns every definition with its earnedOnDate (null while locked) and progress. */
export function listBadgeStatuses({ checkIns, earnedBadges, today }) {
  const history = sliceUntil(checkIns, today);
  const currentStreak = calculateCurrentStreak(history, today);

  return BADGE_DEFINITIONS.map((badge) => {
    const earnedBadge = earnedBadges.find(({ badgeId }) => badgeId === badge.id);

    return {
      ...badge,
      earnedOnDate: earnedBadge?.earnedOnDate ?? null,
      progress: earnedBadge
        ? badge.threshold
        : Math.min(measureProgress(badge, history, currentStreak), badge.threshold),
    };
  });
}

/**
 * Returns the locked badge with the fewest days remaining, or null. Comeback is excluded, because
 * offering it would make a challenging day a goal.
 */
export function findNextBadge(badgeStatuses) {
  const candidates = badgeStatuses.filter(
    ({ earnedOnDate, kind }) => earnedOnDate === null && kind !== "comeback"
  );
  const minRemainingDays = Math.min(...candidates.map(countRemainingDays));

  return candidates.find((badge) => countRemainingDays(badge) === minRemainingDays) ?? null;
}

export function isStreakBadge(badgeId) {
  return BADGE_DEFINITIONS.some(({ id, kind }) => id === badgeId && kind === "streak");
}

function countRemainingDays({ progress, threshold }) {
  return threshold - progress;
}

/** Returns how far history has come towards the threshold of badge. */
function measureProgress({ kind }, history, streakLength) {
  switch (kind) {
    case "comeback":
      return countOutcomesAfterChallengingDay(history).goodCount;
    case "totalGood":
      return countOutcomes(history).goodCount;
    case "totalLogged":
      return history.length;
    default:
      return streakLength;
  }
}
