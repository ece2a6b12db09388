import { writeEarnedBadges } from "../storage/earnedBadgesTable";
import { writeSettings } from "../storage/settingsTable";
import { findNewBadges, findThresholdDate } from "../utils/badgeRules";
import { sliceUntil } from "../utils/datedRecords";
import { calculateBestStreak } from "../utils/streaks";
import { commitTransaction } from "./transaction";

/** Stores, without a celebration, the badges and best streak that the stored history has earned. */
export function syncAchievements(services) {
  return commitTransaction(services, async (connection, state) => {
    const { changes } = await writeAchievements(connection, state, {
      isBackdated: true,
      timestamp: services.clock.getTimestamp(),
      today: state.today,
    });

    return { changes };
  });
}

/**
 * Writes the badges and best streak that state.checkIns earn, inside the caller's transaction.
 * With isBackdated, a badge is dated the day its threshold was reached; otherwise today.
 * minBestStreak is a streak length to keep on record even if state.checkIns do not contain it.
 */
export async function writeAchievements(connection, state, options) {
  const { checkIns, earnedBadges, settings } = state;
  const { isBackdated, minBestStreak = 0, timestamp, today } = options;
  const recordLength = Math.max(settings.maxStreakLength, minBestStreak);
  const bestStreak = calculateBestStreak(checkIns, today, recordLength);
  const newBadges = findNewBadges({ bestStreak, checkIns, earnedBadges, today }).map((badge) => ({
    badgeId: badge.id,
    earnedAt: timestamp,
    earnedOnDate: isBackdated
      ? (findThresholdDate(sliceUntil(checkIns, today), badge) ?? today)
      : today,
  }));
  const changes = {};

  if (newBadges.length > 0) {
    await writeEarnedBadges(connection, newBadges);
    changes.earnedBadges = [...earnedBadges, ...newBadges];
  }

  if (bestStreak > settings.maxStreakLength) {
    changes.settings = await writeSettings(connection, settings, { maxStreakLength: bestStreak });
  }

  return { changes, newBadgeIds: newBadges.map(({ badgeId }) => badgeId) };
}
