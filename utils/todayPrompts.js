import { findByDate, sliceLastDays } from "./datedRecords";
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getFirstDateOfWeek,
  getPeriodStartDate,
} from "./localDates";
import { sliceWeek } from "./weekSummary";

const LATE_NIGHT_END_TIME = "04:00";
const MOVE_PROMPT_END_TIME = "12:00";
const MIN_INACTIVE_DAYS = 3;
const WEEK_PROMPT_DAYS = 3;
const MIN_CHECK_INS_FOR_EXPORT_PROMPT = 30;
const EXPORT_PROMPT_INTERVAL_DAYS = 90;

/** The setting that stores the date on which a prompt was last shown. */
export const SHOWN_ON_SETTING_NAMES = {
  export: "exportPromptShownOn",
  moveToYesterday: "yesterdayPromptShownOn",
  week: "weekPromptShownOn",
  yesterday: "yesterdayPromptShownOn",
};

/**
 * Returns the name of the one prompt that the Today tab shows, or null. state is the store's state
 * plus checkInLocalTime: the { date, time } at which today's check-in was created, or null.
 * A day has prompts on one subject only, so answering one never reveals another.
 */
export function selectTodayPrompt(state) {
  const { checkInLocalTime, checkIns, settings, today } = state;
  const isYesterdayUnlogged = findByDate(checkIns, addDays(today, -1)) === null;

  if (isYesterdayUnlogged && isMovePromptDue(state)) {
    return "moveToYesterday";
  }

  if (isFirstDayAfterInactivity(state)) {
    return checkInLocalTime === null ? "inactivity" : null;
  }

  if (isYesterdayUnlogged && isYesterdayPromptDue(state)) {
    return "yesterday";
  }

  if (settings.yesterdayPromptShownOn === today) {
    return null;
  }

  if (isWeekPromptDue(state)) {
    return "week";
  }

  return settings.weekPromptShownOn !== today && isExportPromptDue(state) ? "export" : null;
}

function isMovePromptDue({ checkInLocalTime, currentTime, settings, today }) {
  return (
    checkInLocalTime?.date === today &&
    checkInLocalTime.time < LATE_NIGHT_END_TIME &&
    currentTime < MOVE_PROMPT_END_TIME &&
    settings.movePromptDismissedOn !== today
  );
}

function isFirstDayAfterInactivity({ checkIns, today }) {
  const hasHistory = checkIns.length > 0 && checkIns[0].date < today;

  return hasHistory && sliceLastDays(checkIns, addDays(today, -1), MIN_INACTIVE_DAYS).length === 0;
}

function isYesterdayPromptDue({ settings, today }) {
  return (
    settings.firstLaunchDate < today &&
    settings.yesterdayPromptDismissedOn !== today &&
    settings.movePromptDismissedOn !== today
  );
}

function isWeekPromptDue({ checkIns, locale, settings, today }) {
  const startDate = getFirstDateOfWeek(today, locale.firstWeekday);
  const previousWeekCheckIns = sliceWeek(checkIns, addDays(startDate, -DAYS_PER_WEEK));

  return (
    countDaysBetween(startDate, today) < WEEK_PROMPT_DAYS &&
    previousWeekCheckIns.length > 0 &&
    isUnsetOrBefore(settings.weekPromptDismissedOn, startDate) &&
    (settings.weekPromptShownOn === today || isUnsetOrBefore(settings.weekPromptShownOn, startDate))
  );
}

function isExportPromptDue({ checkIns, settings, today }) {
  const { exportPromptDismissedOn, exportPromptShownOn, lastExportStartedOn } = settings;
  const startDate = getPeriodStartDate(today, EXPORT_PROMPT_INTERVAL_DAYS);

  return (
    checkIns.length >= MIN_CHECK_INS_FOR_EXPORT_PROMPT &&
    isUnsetOrBefore(lastExportStartedOn, startDate) &&
    isUnsetOrBefore(exportPromptDismissedOn, startDate) &&
    (exportPromptShownOn === today || isUnsetOrBefore(exportPromptShownOn, startDate))
  );
}

function isUnsetOrBefore(date, startDate) {
  return date === null || date < startDate;
}
