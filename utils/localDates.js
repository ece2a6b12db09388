// A date is a "YYYY-MM-DD" string and a month is "YYYY-MM", so both compare with < and >.
// Arithmetic runs in UTC, where every day has 24 hours.

const DAY_MS = 24 * 60 * 60 * 1000;
// 1899-12-31, which precedes every valid date, so that a remainder is never negative.
const REFERENCE_SUNDAY_EPOCH_DAY = -25568;
const DATE_PATTERN = /^(19|2\d)\d{2}-\d{2}-\d{2}$/;

export const DAYS_PER_WEEK = 7;

/** The earliest date that isValidDate accepts. */
export const MIN_DATE = "1900-01-01";

/** Returns whether value is a real date in the years 1900 to 2999. */
export function isValidDate(value) {
  return (
    DATE_PATTERN.test(value) &&
    !Number.isNaN(toEpochDay(value)) &&
    fromEpochDay(toEpochDay(value)) === value
  );
}

/** Joins the fields of a date, without validating them. monthNumber is 1 for January. */
export function formatLocalDate(year, monthNumber, day) {
  return `${year}-${String(monthNumber).padStart(2, "0")}-${String(day).padStart(2, "0")}`;
}

/** Returns the number of days from 1970-01-01 to date. */
export function toEpochDay(date) {
  return Date.parse(date) / DAY_MS;
}

function fromEpochDay(epochDay) {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date, dayCount) {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns the first of the dayCount dates that end with endDate. */
export function getPeriodStartDate(endDate, dayCount) {
  return addDays(endDate, 1 - dayCount);
}

/** Returns endDate − startDate in days; consecutive dates give 1. */
export function countDaysBetween(startDate, endDate) {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Returns every date from startDate to endDate, inclusive. */
export function listDates(startDate, endDate) {
  const length = countDaysBetween(startDate, endDate) + 1;

  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date) {
  return (toEpochDay(date) - REFERENCE_SUNDAY_EPOCH_DAY) % DAYS_PER_WEEK;
}

/** Returns the index of date, 0 to 6, in a week that starts on firstWeekday. */
export function getIndexInWeek(date, firstWeekday) {
  return (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function getFirstDateOfWeek(date, firstWeekday) {
  return addDays(date, -getIndexInWeek(date, firstWeekday));
}

/** Returns the seven weekday numbers in display order. */
export function listWeekdays(firstWeekday) {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK
  );
}

export function getDayOfMonth(date) {
  return Number(date.slice(8));
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function addMonths(month, monthCount) {
  const instant = new Date(getFirstDateOfMonth(month));
  instant.setUTCMonth(instant.getUTCMonth() + monthCount);

  return getMonth(instant.toISOString());
}

/** Returns every month from startMonth to endMonth, inclusive. */
export function listMonths(startMonth, endMonth) {
  const months = [];

  for (let month = startMonth; month <= endMonth; month = addMonths(month, 1)) {
    months.push(month);
  }

  return months;
}

export function getYear(date) {
  return date.slice(0, 4);
}

export function getFirstDateOfMonth(month) {
  return `${month}-01`;
}

export function getLastDateOfMonth(month) {
  return addDays(getFirstDateOfMonth(addMonths(month, 1)), -1);
}
