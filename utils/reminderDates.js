import { findByDate } from "./datedRecords";
import { addDays } from "./localDates";

const MINUTES_PER_DAY = 24 * 60;

// A time is an "HH:mm" string, and a localTime is { date, time }.

export function parseTime(time) {
  const [hour, minute] = time.split(":").map(Number);

  return { hour, minute };
}

/** Returns the first date from startDate on that has no check-in. */
export function findFirstUnloggedDate(checkIns, startDate) {
  let date = startDate;

  while (findByDate(checkIns, date)) {
    date = addDays(date, 1);
  }

  return date;
}

/** Returns the date on which the clock next shows time, strictly after localTime. */
export function getNextOccurrenceDate(time, localTime) {
  return time > localTime.time ? localTime.date : addDays(localTime.date, 1);
}

/**
 * Returns the date of the occurrence of time that is nearest to localTime. For a delivered
 * reminder that is the date it was for, even after a delay past midnight or a change of zone.
 */
export function getNearestOccurrenceDate(time, localTime) {
  const delayMinutes = toMinutes(localTime.time) - toMinutes(time);

  return addDays(localTime.date, Math.round(delayMinutes / MINUTES_PER_DAY));
}

function toMinutes(time) {
  const { hour, minute } = parseTime(time);

  return hour * 60 + minute;
}
