import { formatLocalDate, isValidDate } from "../localDates";

/** The orders in which the numbers of a date such as 01/02/03 can be read. */
const DATE_ORDERS = ["dayFirst", "monthFirst", "yearFirst"];

const MAX_DATE_CELL_LENGTH = 60;
// As in POSIX strptime, the two-digit year 68 is 2068 and 69 is 1969.
const CENTURY_PIVOT_YEAR = 69;
const MONTH_NAMES = [
  "january",
  "february",
  "march",
  "april",
  "may",
  "june",
  "july",
  "august",
  "september",
  "october",
  "november",
  "december",
];

const TIME_PATTERN =
  /(\d{1,2}):(\d{2})(?::(\d{2})(?:[.,]\d+)?)?\s*(?:([ap])\.?m\.?)?\s*(z|utc|gmt|[+-]\d{2}:?\d{2})?$/;
const UTC_ZONE_PATTERN = /^(z|utc|gmt|\+00:?00)$/;
// Weekday names, ordinal suffixes, and the "T" or "at" before a time.
const FILLER_PATTERN =
  /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|\b(at|of)\b|(?<=\d)(st|nd|rd|th|t)\b/g;
const FIELD_SEPARATOR_PATTERN = /[\s,./\-‐–年月日]+/;
const LEADING_YEAR_PATTERN = /^\d{4}/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})\b/;

/** Parses the time that text ends with. Returns { index, isUtc, time: "HH:mm:ss" }, or null. */
export function parseTimeCell(text) {
  const match = text.length <= MAX_DATE_CELL_LENGTH && TIME_PATTERN.exec(text.toLowerCase());

  if (!match) {
    return null;
  }

  const [, hourText, minute, second = "00", meridiem, zone = ""] = match;
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem === "p" ? 12 : 0) : Number(hourText);

  if (hour > 23 || Number(minute) > 59 || Number(second) > 59) {
    return null;
  }

  return {
    index: match.index,
    isUtc: UTC_ZONE_PATTERN.test(zone),
    time: `${String(hour).padStart(2, "0")}:${minute}:${second}`,
  };
}

/**
 * Returns { datesByOrder, isUtc, time } for a date with an optional time, or null. datesByOrder
 * has the date under each of DATE_ORDERS for which it is valid.
 */
export function parseDateCell(text) {
  if (text.length > MAX_DATE_CELL_LENGTH) {
    return null;
  }

  // The most common spelling needs none of the patterns below.
  if (isValidDate(text)) {
    return { datesByOrder: createUnambiguousReadings(text), isUtc: false, time: null };
  }

  const { index, isUtc = false, time = null } = parseTimeCell(text) ?? {};
  const readings = Object.entries(listReadings(text.toLowerCase().slice(0, index))).filter(
    ([, date]) => date !== null
  );

  return readings.length > 0 ? { datesByOrder: Object.fromEntries(readings), isUtc, time } : null;
}

/**
 * Returns { date, order, text } for each order that could be the one of a column, with a cell on
 * which the orders disagree as its example. A single result means the column is unambiguous.
 */
export function listPlausibleOrders(texts) {
  const cells = texts
    .filter((text) => !LEADING_YEAR_PATTERN.test(text))
    .map((text) => ({ text, ...parseDateCell(text)?.datesByOrder }));

  function parsesSupersetOf(order, otherOrder) {
    return cells.every((cell) => cell[order] || !cell[otherOrder]);
  }

  // Drops an order when another parses a strict superset of its cells.
  const orders = DATE_ORDERS.filter(
    (order) =>
      !DATE_ORDERS.some(
        (other) => parsesSupersetOf(other, order) && !parsesSupersetOf(order, other)
      )
  );
  const example = cells.find(
    (cell) => new Set(orders.map((order) => cell[order]).filter(Boolean)).size > 1
  );

  if (!example) {
    return [{ order: orders[0] }];
  }

  return orders
    .filter((order) => example[order])
    .map((order) => ({ date: example[order], order, text: example.text }));
}

function listReadings(dateText) {
  const fields = dateText
    .replace(FILLER_PATTERN, "")
    .replace(COMPACT_DATE_PATTERN, "$1-$2-$3")
    .split(FIELD_SEPARATOR_PATTERN)
    .filter(Boolean);

  if (fields.length !== 3) {
    return {};
  }

  const [first, second, third] = fields;

  if (/^\d{4}$/.test(first)) {
    return createUnambiguousReadings(buildDate(first, second, third));
  }

  if (!/^\d+$/.test(first)) {
    return createUnambiguousReadings(buildDate(third, first, second));
  }

  if (!/^\d+$/.test(second)) {
    return createUnambiguousReadings(buildDate(third, second, first));
  }

  return {
    dayFirst: buildDate(third, second, first),
    monthFirst: buildDate(third, first, second),
    yearFirst: dateText.includes("-") ? buildDate(first, second, third) : null,
  };
}

function createUnambiguousReadings(date) {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

function buildDate(yearText, monthText, dayText) {
  const century = Number(yearText) < CENTURY_PIVOT_YEAR ? "20" : "19";
  const year = yearText.length === 2 ? century + yearText : yearText;
  const monthNumber =
    monthText.length >= 3
      ? MONTH_NAMES.findIndex((name) => name.startsWith(monthText)) + 1
      : monthText;
  const date = formatLocalDate(year, monthNumber, dayText);

  return isValidDate(date) ? date : null;
}
