import { groupItems } from "./collections";
import { getHistoryStartDate, sliceLastDays, sliceMonth, sliceUntil } from "./datedRecords";
import { getMonth, getWeekday, listMonths, listWeekdays } from "./localDates";
import { countOutcomes } from "./outcomeCounts";
import { calculateBestStreak, calculateCurrentStreak } from "./streaks";

/** Returns the totals of the Stats tab. Every group of counts is a result of countOutcomes. */
export function summarizeStats({ checkIns, maxStreakLength, today }) {
  const history = sliceUntil(checkIns, today);

  return {
    allTime: countOutcomes(history),
    bestStreak: calculateBestStreak(history, today, maxStreakLength),
    currentStreak: calculateCurrentStreak(history, today),
    last7Days: countOutcomes(sliceLastDays(history, today, 7)),
    last30Days: countOutcomes(sliceLastDays(history, today, 30)),
  };
}

/** Returns { month, ...counts } for every month from that of the first check-in to that of today. */
export function countOutcomesByMonth(checkIns, today) {
  const months = listMonths(getMonth(getHistoryStartDate(checkIns, today)), getMonth(today));

  return months.map((month) => ({ month, ...countOutcomes(sliceMonth(checkIns, month)) }));
}

/** Returns { weekday, ...counts } for the seven weekdays, starting with firstWeekday. */
export function countOutcomesByWeekday(checkIns, firstWeekday) {
  const checkInsByWeekday = groupItems(checkIns, ({ date }) => getWeekday(date));

  return listWeekdays(firstWeekday).map((weekday) => ({
    weekday,
    ...countOutcomes(checkInsByWeekday.get(weekday) ?? []),
  }));
}
