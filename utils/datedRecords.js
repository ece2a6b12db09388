// Every `records` parameter is an array sorted by ascending `date`. No function mutates it.

import { getPeriodStartDate } from "./localDates";
import { findPartitionIndex } from "./ordering";

export function findByDate(records, date) {
  const record = records[findStartIndex(records, date)];

  return record?.date === date ? record : null;
}

/** Returns the records from startDate to endDate, inclusive. */
export function sliceByDate(records, startDate, endDate) {
  return records.slice(findStartIndex(records, startDate), findEndIndex(records, endDate));
}

/** Returns the records from startDate on. */
export function sliceFrom(records, startDate) {
  return records.slice(findStartIndex(records, startDate));
}

/** Returns the records up to and including endDate. */
export function sliceUntil(records, endDate) {
  return records.slice(0, findEndIndex(records, endDate));
}

/** Returns the records of the dayCount dates that end with endDate. */
export function sliceLastDays(records, endDate, dayCount) {
  return sliceByDate(records, getPeriodStartDate(endDate, dayCount), endDate);
}

export function sliceMonth(records, month) {
  // The limits are only compared, so day 31 works for shorter months too.
  return sliceByDate(records, `${month}-01`, `${month}-31`);
}

/** Returns a copy of records in which replacements are the only records of date. */
export function replaceByDate(records, date, replacements) {
  return records
    .slice(0, findStartIndex(records, date))
    .concat(replacements, records.slice(findEndIndex(records, date)));
}

/** Returns the date of the first check-in, or today when there is none up to today. */
export function getHistoryStartDate(checkIns, today) {
  const firstDate = checkIns[0]?.date ?? today;

  return firstDate < today ? firstDate : today;
}

function findStartIndex(records, date) {
  return findPartitionIndex(records, (record) => record.date >= date);
}

function findEndIndex(records, date) {
  return findPartitionIndex(records, (record) => record.date > date);
}
