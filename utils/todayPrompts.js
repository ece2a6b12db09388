import { LATE_NIGHT_END_TIME } from "../constants/limits";
import { findByDate } from "./datedRecords";
import { addDays } from "./localDates";

/** In priority order. */
const PROMPT_RULES = [
  { name: "moveToYesterday", isDue: isMoveToYesterdayDue },
  { name: "yesterday", isDue: isYesterdayPromptDue },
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

function isYesterdayUnanswered({ checkIns, settings, today }) {
  return (
    findByDate(checkIns, addDays(today, -1)) === null &&
    settings.yesterdayPromptDismissedOn !== today
  );
}
