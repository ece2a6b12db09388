import { BADGE_DEFINITIONS } from "../constants/badgeDefinitions";
import { sliceUntil } from "./datedRecords";
import { findPartitionIndex } from "./ordering";
import { countOutcomes, countOutcomesAfterChallengingDay } from "./outcomeCounts";
import { calculateBestStreak, calculateCurrentStreak } from "./streaks";

/** Returns the definitions whose threshold is met by today and that are not in earnedBadges. */
export function findNewBadges({ bestStreak, checkIns, earnedBadges, today }) {
  const totals = countTotalsByKind(checkIns, today, bestStreak);
  const earnedIds = new Set(earnedBadges.map(({ badgeId }) => badgeId));

  return BADGE_DEFINITIONS.filter(
    ({ id, kind, threshold }) => !earnedIds.has(id) && totals[kind] >= threshold
  );
}

/** Returns the first date on which checkIns meet the threshold of badge, or null. */
export function findThresholdDate(checkIns, { kind, threshold }) {
  const index = findPartitionIndex(checkIns, ({ date }) => {
    const totals = countTotalsByKind(checkIns, date, calculateBestStreak(checkIns, date));

    return totals[kind] >= threshold;
  });

  return checkIns[index]?.date ?? null;
}

/** Returns every definition with its earnedOnDate (null while locked) and progress. */
export function listBadgeStatuses({ checkIns, earnedBadges, today }) {
  const totals = countTotalsByKind(checkIns, today, calculateCurrentStreak(checkIns, today));

  return BADGE_DEFINITIONS.map((badge) => {
    const earnedBadge = earnedBadges.find(({ badgeId }) => badgeId === badge.id);

    return {
      ...badge,
      earnedOnDate: earnedBadge?.earnedOnDate ?? null,
      progress: earnedBadge ? badge.threshold : Math.min(totals[badge.kind], badge.threshold),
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

function countTotalsByKind(checkIns, endDate, streakLength) {
  const history = sliceUntil(checkIns, endDate);

  return {
    comeback: countOutcomesAfterChallengingDay(history).goodCount,
    streak: streakLength,
    totalGood: countOutcomes(history).goodCount,
    totalLogged: history.length,
  };
}
