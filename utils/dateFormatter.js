import { addDays } from "./localDates";

const REFERENCE_SUNDAY = "2023-01-01";

// The examples are for en-US.
const FORMAT_OPTIONS = {
  date: { day: "numeric", month: "long", year: "numeric" }, // January 16, 2027
  month: { month: "long" }, // January
  monthAndYear: { month: "long", year: "numeric" }, // January 2027
  narrowWeekday: { weekday: "narrow" }, // S
  shortDate: { day: "numeric", month: "short", year: "numeric" }, // Jan 16, 2027
  shortMonth: { month: "short" }, // Jan
  shortMonthAndDay: { day: "numeric", month: "short" }, // Jan 16
  shortMonthAndYear: { month: "short", year: "numeric" }, // Jan 2027
  shortWeekday: { weekday: "short" }, // Sat
  shortWeekdayAndDate: { day: "numeric", month: "short", weekday: "short" }, // Sat, Jan 16
  time: { hour: "numeric", minute: "2-digit" }, // 8:00 PM
  time12Hour: { hour: "numeric", hourCycle: "h12", minute: "2-digit" }, // 8:00 PM
  time24Hour: { hour: "2-digit", hourCycle: "h23", minute: "2-digit" }, // 20:00
  weekday: { weekday: "long" }, // Saturday
  weekdayAndDate: { day: "numeric", month: "long", weekday: "long" }, // Saturday, January 16
  year: { year: "numeric" }, // 2027
};

// Constructing an Intl.DateTimeFormat costs far more than formatting with one.
const formatCache = new Map();

/** Returns functions that format for locale. Each formatName is a key of FORMAT_OPTIONS. */
export function createDateFormatter({ languageTag, uses24HourClock }) {
  /** date is a date, a month or a UTC timestamp. */
  function formatDate(date, formatName) {
    return getDateTimeFormat(languageTag, formatName).format(new Date(date));
  }

  function formatDateRange({ endDate, startDate }, formatName) {
    const startLabel = formatDate(startDate, formatName);

    return startDate === endDate
      ? startLabel
      : `${startLabel} to ${formatDate(endDate, formatName)}`;
  }

  function formatWeekday(weekday, formatName) {
    return formatDate(addDays(REFERENCE_SUNDAY, weekday), formatName);
  }

  /** time is "HH:mm". The phone's 12/24-hour setting overrides the language's convention. */
  function formatTime(time) {
    return formatDate(`${REFERENCE_SUNDAY}T${time}:00Z`, getTimeFormatName(uses24HourClock));
  }

  return { formatDate, formatDateRange, formatTime, formatWeekday };
}

function getTimeFormatName(uses24HourClock) {
  if (uses24HourClock === null) {
    return "time";
  }

  return uses24HourClock ? "time24Hour" : "time12Hour";
}

function getDateTimeFormat(languageTag, formatName) {
  const cacheKey = `${languageTag} ${formatName}`;

  if (!formatCache.has(cacheKey)) {
    // The extension replaces the calendar option, which Hermes on iOS passes on untranslated.
    const gregorianTag = `${languageTag.split("-u-")[0]}-u-ca-gregory`;
    const options = { ...FORMAT_OPTIONS[formatName], timeZone: "UTC" };
    formatCache.set(cacheKey, new Intl.DateTimeFormat(gregorianTag, options));
  }

  return formatCache.get(cacheKey);
}
