import { useState } from "react";
import { finishOnboarding } from "../actions/onboarding";
import { useReminderSettings } from "./reminders/useReminderSettings";
import { useSaveAction } from "./useAction";

export function useOnboardingViewModel() {
  const runFinishOnboarding = useSaveAction(finishOnboarding);
  const reminder = useReminderSettings();
  const [weightUnit, setWeightUnit] = useState(null);

  function start() {
    runFinishOnboarding(weightUnit ? { weightEnabled: true, weightUnit } : {});
  }

  return { reminder, setWeightUnit, start, weightUnit };
}
