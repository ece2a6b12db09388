import { GOOD } from "../constants/outcomes";
import { splitIntoChunks } from "./collections";
import { findByDate, sliceByDate, sliceMonth, sliceUntil } from "./datedRecords";
import {
  addDays,
  DAYS_PER_WEEK,
  getFirstDateOfMonth,
  getIndexInWeek,
  getLastDateOfMonth,
  listDates,
  listMonths,
} from "./localDates";
import { countOutcomes } from "./outcomeCounts";
import { calculateStreakEndingOn } from "./streaks";

/** Returns { date, isFuture, isToday, outcome } for every date from startDate to endDate. */
export function listDays({ checkIns, endDate, startDate, today }) {
  return listDates(startDate, endDate).map((date) => ({
    date,
    isFuture: date > today,
    isToday: date === today,
    outcome: date > today ? null : (findByDate(checkIns, date)?.outcome ?? null),
  }));
}

/** Like listDays, plus the streakLength that ends on each date. */
export function listDaysWithStreaks(options) {
  let streakLength = calculateStreakEndingOn(options.checkIns, addDays(options.startDate, -1));

  return listDays(options).map((day) => {
    streakLength = day.outcome === GOOD ? streakLength + 1 : 0;

    return { ...day, streakLength };
  });
}

/** Returns { counts, month, weeks } for month, leaving out check-ins that are ahead of today. */
export function summarizeMonth({ checkIns, firstWeekday, month, today }) {
  const monthCheckIns = sliceUntil(sliceMonth(checkIns, month), today);

  return {
    counts: countOutcomes(monthCheckIns),
    month,
    weeks: buildMonthGrid({ checkIns: monthCheckIns, firstWeekday, month, today }),
  };
}

/** Returns { counts, months, year }, with summarizeMonth's result for each month. */
export function summarizeYear({ checkIns, firstWeekday, today, year }) {
  const yearCheckIns = sliceUntil(sliceByDate(checkIns, `${year}-01-01`, `${year}-12-31`), today);

  return {
    counts: countOutcomes(yearCheckIns),
    months: listMonths(`${year}-01`, `${year}-12`).map((month) =>
      summarizeMonth({ checkIns: yearCheckIns, firstWeekday, month, today })
    ),
    year,
  };
}

/** Returns the days of month in rows of seven. Cells outside the month are null. */
export function buildMonthGrid({ checkIns, firstWeekday, month, today }) {
  const startDate = getFirstDateOfMonth(month);
  const days = listDays({ checkIns, endDate: getLastDateOfMonth(month), startDate, today });
  const cells = [...createEmptyCells(getIndexInWeek(startDate, firstWeekday)), ...days];

  return splitIntoChunks(cells, DAYS_PER_WEEK).map((row) => [
    ...row,
    ...createEmptyCells(DAYS_PER_WEEK - row.length),
  ]);
}

function createEmptyCells(cellCount) {
  return Array(cellCount).fill(null);
}
