import { SchedulableTriggerInputTypes } from "expo-notifications";
import { Platform } from "react-native";
import { addDays, DAYS_PER_WEEK, getWeekday, listDates, listWeekdays } from "../utils/localDates";
import { getNextOccurrenceDate, parseTime } from "../utils/reminderDates";

const ONE_SHOT_WEEK_COUNT = 8;

/**
 * Returns triggers that together fire at time on every date from startDate on.
 *
 * No trigger both repeats and takes a start date. To skip a date, the other weekdays get weekly
 * triggers and its own weekday gets one-shot triggers for ONE_SHOT_WEEK_COUNT weeks. If the app
 * stays closed, that gives 62 daily reminders and then six a week. iOS allows 64 triggers.
 */
export function createReminderTriggers(clock, time, startDate) {
  const { DAILY, WEEKLY } = SchedulableTriggerInputTypes;
  const nextDate = getNextOccurrenceDate(time, clock.getLocalTime());

  if (nextDate >= startDate) {
    return [{ ...parseTime(time), type: DAILY }];
  }

  const skippedDates = listDates(nextDate, addDays(startDate, -1)).slice(-DAYS_PER_WEEK);
  const skippedWeekdays = skippedDates.map(getWeekday);
  const weeklyTriggers = listWeekdays(0)
    .filter((weekday) => !skippedWeekdays.includes(weekday))
    // expo-notifications numbers weekdays from 1 for Sunday.
    .map((weekday) => ({ ...parseTime(time), type: WEEKLY, weekday: weekday + 1 }));
  const oneShotTriggers = skippedDates
    .flatMap(listFollowingWeeks)
    .map((date) => createOneShotTrigger(clock, { date, time }));

  return [...weeklyTriggers, ...oneShotTriggers];
}

function listFollowingWeeks(date) {
  return Array.from({ length: ONE_SHOT_WEEK_COUNT }, (_, index) =>
    addDays(date, (index + 1) * DAYS_PER_WEEK)
  );
}

// A calendar trigger follows the time zone after travel, but only iOS has one.
function createOneShotTrigger(clock, localTime) {
  const { CALENDAR, DATE } = SchedulableTriggerInputTypes;

  if (Platform.OS === "ios") {
    const [year, month, day] = localTime.date.split("-").map(Number);

    return { ...parseTime(localTime.time), day, month, type: CALENDAR, year };
  }

  return { date: clock.getInstant(localTime), type: DATE };
}
