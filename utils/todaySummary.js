import { listDaysWithStreaks } from "./calendarGrid";
import { sliceByDate } from "./datedRecords";
import { getEditWindowStart } from "./editWindow";
import { getFirstDateOfWeek } from "./localDates";
import { countOutcomes } from "./outcomeCounts";
import { calculateBestStreak, calculateCurrentStreak } from "./streaks";

/** Returns the figures of the Today tab's summary card. recentDays spans the edit window. */
export function summarizeToday({ checkIns, firstWeekday, maxStreakLength, today }) {
  const startDate = getEditWindowStart(today);

  return {
    bestStreak: calculateBestStreak(checkIns, today, maxStreakLength),
    currentStreak: calculateCurrentStreak(checkIns, today),
    hasCheckIns: checkIns.length > 0,
    recentCounts: countOutcomes(sliceByDate(checkIns, startDate, today)),
    recentDays: listDaysWithStreaks({ checkIns, endDate: today, startDate, today }),
    weekLoggedCount: sliceByDate(checkIns, getFirstDateOfWeek(today, firstWeekday), today).length,
  };
}
