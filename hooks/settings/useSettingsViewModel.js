import { useReminderSettings } from "../reminders/useReminderSettings";
import { useAppLockSetting } from "./useAppLockSetting";
import { useDataSettings } from "./useDataSettings";
import { useSettingState } from "./useSettingState";

export function useSettingsViewModel() {
  const [appearanceMode, setAppearanceMode] = useSettingState("appearance");
  const [showsStreaks, setShowsStreaks] = useSettingState("showStreaks");
  const [isWeightEnabled, setWeightEnabled] = useSettingState("weightEnabled");
  const [weightUnit, setWeightUnit] = useSettingState("weightUnit");

  return {
    appearance: { mode: appearanceMode, setMode: setAppearanceMode },
    appLock: useAppLockSetting(),
    data: useDataSettings(),
    reminder: useReminderSettings(),
    streaks: { areShown: showsStreaks, setShown: setShowsStreaks },
    weight: {
      isEnabled: isWeightEnabled,
      setEnabled: setWeightEnabled,
      setUnit: setWeightUnit,
      unit: weightUnit,
    },
  };
}
