import { listDays } from "./calendarGrid";
import { sliceByDate } from "./datedRecords";
import { getEditWindowStart } from "./editWindow";
import { countOutcomes } from "./outcomeCounts";
import { calculateBestStreak, calculateCurrentStreak, calculateStreakEndingOn } from "./streaks";

/** Returns the figures of the Today tab's summary card. recentDays spans the edit window. */
export function summarizeToday({ checkIns, maxStreakLength, today }) {
  const startDate = getEditWindowStart(today);

  return {
    bestStreak: calculateBestStreak(checkIns, today, maxStreakLength),
    currentStreak: calculateCurrentStreak(checkIns, today),
    hasCheckIns: checkIns.length > 0,
    recentCounts: countOutcomes(sliceByDate(checkIns, startDate, today)),
    recentDays: listDays({ checkIns, endDate: today, startDate, today }).map((day) => ({
      ...day,
      streakLength: calculateStreakEndingOn(checkIns, day.date),
    })),
  };
}
