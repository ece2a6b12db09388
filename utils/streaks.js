import { GOOD } from "../constants/outcomes";
import { findByDate, sliceUntil } from "./datedRecords";
import { addDays, countDaysBetween, toEpochDay } from "./localDates";

/** Counts good days back from today, or from yesterday while today has no check-in. */
export function calculateCurrentStreak(checkIns, today) {
  const endDate = findByDate(checkIns, today) ? today : addDays(today, -1);

  return calculateStreakEndingOn(checkIns, endDate);
}

/** Returns the number of consecutive good dates whose last date is endDate. */
export function calculateStreakEndingOn(checkIns, endDate) {
  const history = sliceUntil(checkIns, endDate);
  const endEpochDay = toEpochDay(endDate);
  let streakLength = 0;

  for (let index = history.length - 1; index >= 0; index -= 1) {
    const { date, outcome } = history[index];

    if (outcome !== GOOD || toEpochDay(date) !== endEpochDay - streakLength) {
      break;
    }

    streakLength += 1;
  }

  return streakLength;
}

/**
 * Returns the longest run of consecutive good dates up to today, or maxStreakLength (the stored
 * record, which survives later edits) when that is larger.
 */
export function calculateBestStreak(checkIns, today, maxStreakLength = 0) {
  const history = sliceUntil(checkIns, today);
  let bestLength = maxStreakLength;
  let adjacentGoodCount = 0;

  for (let index = 0; index < history.length; index += 1) {
    const { date, outcome } = history[index];
    adjacentGoodCount = outcome === GOOD ? adjacentGoodCount + 1 : 0;

    // The record grows when the last bestLength + 1 check-ins are good and skip no date.
    if (
      adjacentGoodCount > bestLength &&
      countDaysBetween(history[index - bestLength].date, date) === bestLength
    ) {
      bestLength += 1;
    }
  }

  return bestLength;
}
