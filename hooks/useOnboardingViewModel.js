import { finishOnboarding } from "../actions/onboarding";
import { updateSettings } from "../actions/settings";
import { usePickImportFile } from "./import/usePickImportFile";
import { useReminderSettings } from "./reminders/useReminderSettings";
import { useSaveAction } from "./useAction";
import { useAppStore } from "./useAppStore";

/** Each choice is saved at once, because an import can finish onboarding in place of Start. */
export function useOnboardingViewModel() {
  const runFinishOnboarding = useSaveAction(finishOnboarding);
  const runUpdateSettings = useSaveAction(updateSettings);

  function setWeightUnit(weightUnit) {
    runUpdateSettings(weightUnit ? { weightEnabled: true, weightUnit } : { weightEnabled: false });
  }

  return {
    pickImportFile: usePickImportFile(),
    reminder: useReminderSettings(),
    setWeightUnit,
    start: () => runFinishOnboarding(),
    weightUnit: useAppStore(({ settings }) =>
      settings.weightEnabled ? settings.weightUnit : null
    ),
  };
}
