import { useEffect } from "react";
import { runBestEffort } from "../../actions/failures";
import { updateSettings } from "../../actions/settings";
import { useServices } from "../../context/services";
import { selectTodayPrompt, SHOWN_ON_SETTING_NAMES } from "../../utils/todayPrompts";
import { useAppStore, useToday } from "../useAppStore";

/** Returns the name of the prompt that is due, or null, and records that it was shown today. */
export function useDuePrompt(checkInCreatedAt) {
  const services = useServices();
  const today = useToday();
  const checkInLocalTime = checkInCreatedAt
    ? services.clock.getLocalTime(new Date(checkInCreatedAt))
    : null;
  const name = useAppStore((state) => selectTodayPrompt({ ...state, checkInLocalTime }));

  useEffect(() => {
    const settingName = SHOWN_ON_SETTING_NAMES[name];

    if (settingName && services.store.getState().settings[settingName] !== today) {
      runBestEffort(services, "prompt-failed", () =>
        updateSettings(services, { [settingName]: today })
      );
    }
  }, [name, services, today]);

  return name;
}
