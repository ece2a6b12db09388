import { openSystemSettings } from "../../actions/links";
import { setReminderEnabled } from "../../actions/reminderSchedule";
import { countDaysBetween } from "../../utils/localDates";
import { findFirstUnloggedDate, getNextOccurrenceDate } from "../../utils/reminderDates";
import { useSettingState } from "../settings/useSettingState";
import { useAction, useSaveAction } from "../useAction";
import { useAppStore, useSetting } from "../useAppStore";

export function useReminderSettings() {
  const [time, setTime] = useSettingState("reminderTime");

  return {
    daysUntilNext: useAppStore(countDaysUntilNextReminder),
    isBlocked: useSetting("reminderBlocked"),
    isEnabled: useSetting("reminderEnabled"),
    openSystemSettings: useAction(openSystemSettings, "Couldn’t open your phone’s settings"),
    setEnabled: useSaveAction(setReminderEnabled),
    setTime,
    time,
  };
}

function countDaysUntilNextReminder({ checkIns, currentTime, settings, today }) {
  const nextDate = getNextOccurrenceDate(settings.reminderTime, { date: today, time: currentTime });

  return countDaysBetween(today, findFirstUnloggedDate(checkIns, nextDate));
}
