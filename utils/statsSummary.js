import { getHistoryStartDate } from "./calendarGrid";
import { groupItems } from "./collections";
import { sliceLastDays, sliceMonth, sliceUntil } from "./datedRecords";
import { getMonth, getWeekday, listMonths, listWeekdays } from "./localDates";
import { countOutcomes } from "./outcomeCounts";
import { calculateBestStreak, calculateCurrentStreak } from "./streaks";

/** Returns the figures of the Stats tab. Every group of counts is a result of countOutcomes. */
export function summarizeStats({ checkIns, firstWeekday, maxStreakLength, today }) {
  const history = sliceUntil(checkIns, today);
  const months = listMonths(getMonth(getHistoryStartDate(history, today)), getMonth(today));

  return {
    allTime: countOutcomes(history),
    bestStreak: calculateBestStreak(history, today, maxStreakLength),
    currentStreak: calculateCurrentStreak(history, today),
    last7Days: countOutcomes(sliceLastDays(history, today, 7)),
    last30Days: countOutcomes(sliceLastDays(history, today, 30)),
    months: months.map((month) => ({ month, ...countOutcomes(sliceMonth(history, month)) })),
    weekdays: countOutcomesByWeekday(history, firstWeekday),
  };
}

/** Returns { weekday, ...counts } for the seven weekdays, starting with firstWeekday. */
export function countOutcomesByWeekday(checkIns, firstWeekday) {
  const checkInsByWeekday = groupItems(checkIns, ({ date }) => getWeekday(date));

  return listWeekdays(firstWeekday).map((weekday) => ({
    weekday,
    ...countOutcomes(checkInsByWeekday.get(weekday) ?? []),
  }));
}
