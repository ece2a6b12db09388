import { finishOnboarding } from "../actions/onboarding";
import { useSaveAction } from "./useSaveAction";

export function useOnboardingViewModel() {
  const runFinishOnboarding = useSaveAction(finishOnboarding);

  return { start: () => runFinishOnboarding({}) };
}
