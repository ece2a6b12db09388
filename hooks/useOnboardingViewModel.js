import { useState } from "react";
import { finishOnboarding } from "../actions/onboarding";
import { useSaveAction } from "./useSaveAction";

export function useOnboardingViewModel() {
  const runFinishOnboarding = useSaveAction(finishOnboarding);
  const [weightUnit, setWeightUnit] = useState(null);

  function start() {
    runFinishOnboarding(weightUnit ? { weightEnabled: true, weightUnit } : {});
  }

  return { setWeightUnit, start, weightUnit };
}
