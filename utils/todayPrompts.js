import { LATE_NIGHT_END_TIME } from "../constants/limits";
import { findByDate, sliceLastDays } from "./datedRecords";
import { addDays, DAYS_PER_WEEK, countDaysBetween, getFirstDateOfWeek } from "./localDates";
import { sliceWeek } from "./weekSummary";

const MIN_INACTIVE_DAYS = 3;
const WEEK_PROMPT_DAYS = 3;
const MIN_CHECK_INS_FOR_EXPORT_PROMPT = 30;
const EXPORT_PROMPT_INTERVAL_DAYS = 90;

/** In priority order. */
const PROMPT_RULES = [
  { name: "moveToYesterday", isDue: isMoveToYesterdayDue },
  { name: "inactivity", isDue: isInactivityPromptDue },
  { name: "yesterday", isDue: isYesterdayPromptDue },
  { name: "week", isDue: isWeekPromptDue },
  { name: "export", isDue: isExportPromptDue },
];

/**
 * Returns the name of the one prompt that the Today tab shows, or null. state is the store's state
 * plus checkInTime: the local time at which today's check-in was created, or null without one.
 */
export function selectTodayPrompt(state) {
  return PROMPT_RULES.find(({ isDue }) => isDue(state))?.name ?? null;
}

function isMoveToYesterdayDue(state) {
  return (
    state.checkInTime !== null &&
    state.checkInTime < LATE_NIGHT_END_TIME &&
    isYesterdayUnanswered(state)
  );
}

function isYesterdayPromptDue(state) {
  return state.settings.firstLaunchDate < state.today && isYesterdayUnanswered(state);
}

function isInactivityPromptDue({ checkIns, today }) {
  const hasHistory = checkIns.length > 0 && checkIns[0].date < today;

  return hasHistory && sliceLastDays(checkIns, today, MIN_INACTIVE_DAYS + 1).length === 0;
}

function isWeekPromptDue({ checkIns, locale, settings, today }) {
  const startDate = getFirstDateOfWeek(today, locale.firstWeekday);

  return (
    countDaysBetween(startDate, today) < WEEK_PROMPT_DAYS &&
    (settings.weekPromptDismissedOn === null || settings.weekPromptDismissedOn < startDate) &&
    sliceWeek(checkIns, addDays(startDate, -DAYS_PER_WEEK)).length > 0
  );
}

function isExportPromptDue({ checkIns, settings, today }) {
  return (
    checkIns.length >= MIN_CHECK_INS_FOR_EXPORT_PROMPT &&
    [settings.lastExportStartedOn, settings.exportPromptDismissedOn].every(
      (date) => date === null || countDaysBetween(date, today) >= EXPORT_PROMPT_INTERVAL_DAYS
    )
  );
}

function isYesterdayUnanswered({ checkIns, settings, today }) {
  return (
    findByDate(checkIns, addDays(today, -1)) === null &&
    settings.yesterdayPromptDismissedOn !== today
  );
}
