import { findByDate } from "./datedRecords";
import {
  DAYS_PER_WEEK,
  getFirstDateOfMonth,
  getIndexInWeek,
  getLastDateOfMonth,
  listDates,
} from "./localDates";
import { splitIntoChunks } from "./collections";

/** Returns { date, isFuture, isToday, outcome } for every date from startDate to endDate. */
export function listDays({ checkIns, endDate, startDate, today }) {
  return listDates(startDate, endDate).map((date) => ({
    date,
    isFuture: date > today,
    isToday: date === today,
    outcome: date > today ? null : (findByDate(checkIns, date)?.outcome ?? null),
  }));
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

/** Returns the date of the first check-in, or today when there is none up to today. */
export function getHistoryStartDate(checkIns, today) {
  const firstDate = checkIns[0]?.date ?? today;

  return firstDate < today ? firstDate : today;
}

function createEmptyCells(cellCount) {
  return Array(cellCount).fill(null);
}
