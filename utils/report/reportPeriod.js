// A period is { endDate, startDate }, inclusive.

import { getHistoryStartDate } from "../datedRecords";
import { countDaysBetween, getPeriodStartDate } from "../localDates";

/** The calendar of a longer period does not fit the first page. */
const MAX_PERIOD_DAYS = 366;

export function countPeriodDays({ endDate, startDate }) {
  return countDaysBetween(startDate, endDate) + 1;
}

/** Returns the dayCount days that end today, without those before the first check-in. */
export function getRecentPeriod({ checkIns, dayCount, today }) {
  const startDate = getPeriodStartDate(today, dayCount);
  const historyStartDate = getHistoryStartDate(checkIns, today);

  return { endDate: today, startDate: startDate > historyStartDate ? startDate : historyStartDate };
}

/** Returns the message for a period that cannot be summarized, or null. */
export function getPeriodError(period) {
  if (period.startDate > period.endDate) {
    return "The From date is after the To date. Change either one.";
  }

  if (countPeriodDays(period) > MAX_PERIOD_DAYS) {
    return "A summary covers up to a year. Choose dates that are closer together.";
  }

  return null;
}
