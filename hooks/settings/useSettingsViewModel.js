import { shareBackup } from "../../actions/exports";
import { useReminderSettings } from "../reminders/useReminderSettings";
import { useSettingState } from "./useSettingState";
import { useShareAction } from "./useShareAction";

export function useSettingsViewModel() {
  const [appearanceMode, setAppearanceMode] = useSettingState("appearance");
  const [showsStreaks, setShowsStreaks] = useSettingState("showStreaks");
  const [isWeightEnabled, setWeightEnabled] = useSettingState("weightEnabled");
  const [weightUnit, setWeightUnit] = useSettingState("weightUnit");

  return {
    appearance: { mode: appearanceMode, setMode: setAppearanceMode },
    exportBackup: useShareAction(shareBackup),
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
