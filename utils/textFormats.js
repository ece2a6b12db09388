import { OUTCOME_LABELS } from "../constants/outcomes";

const MAX_QUOTED_LENGTH = 40;

// Sentences are English in every locale, so the weekday names inside them are too.
const WEEKDAY_NAMES = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
];

export function getWeekdayName(weekday) {
  return WEEKDAY_NAMES[weekday];
}

/** formatCount(1, "day") is "1 day"; formatCount(2, "day") is "2 days". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Formats a rate from 0 to 1 as a whole percentage, and null as "—". */
export function formatRate(rate) {
  // toFixed removes the binary error that would round 23 / 40 (57.499…) down.
  return rate === null ? "—" : `${Math.round(Number((rate * 100).toFixed(6)))}%`;
}

/** Returns the lower-case phrase for outcome, which is null for an unlogged date. */
export function describeOutcome(outcome) {
  return outcome ? OUTCOME_LABELS[outcome].toLowerCase() : "not logged";
}

/** Quotes a value from a file for a message, abbreviating a long one. */
export function quoteValue(value) {
  const text = typeof value === "string" ? value : JSON.stringify(value);

  return text.length > MAX_QUOTED_LENGTH ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${text}”`;
}
