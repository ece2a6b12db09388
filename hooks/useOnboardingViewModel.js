import { useState } from "react";
import { finishOnboarding } from "../actions/onboarding";
import { usePickImportFile } from "./import/usePickImportFile";
import { useReminderSettings } from "./reminders/useReminderSettings";
import { useSaveAction } from "./useAction";

export function useOnboardingViewModel() {
  const runFinishOnboarding = useSaveAction(finishOnboarding);
  const pickImportFile = usePickImportFile();
  const reminder = useReminderSettings();
  const [weightUnit, setWeightUnit] = useState(null);

  function start() {
    runFinishOnboarding(weightUnit ? { weightEnabled: true, weightUnit } : {});
  }

  return { pickImportFile, reminder, setWeightUnit, start, weightUnit };
}
