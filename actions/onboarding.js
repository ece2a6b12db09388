import { runBestEffort } from "./failures";
import { updateSettings } from "./settings";

export async function finishOnboarding(services) {
  await updateSettings(services, { onboardingDone: true });
  await writeOnboardingFlag(services);
}

/** Resolves to the flag, or to undefined when it cannot be read. */
export function readOnboardingFlag(services) {
  return runBestEffort(services, "onboarding-flag-failed", services.onboardingFlag.read);
}

/** Copies settings.onboardingDone, which is authoritative, to the flag. */
export function writeOnboardingFlag(services) {
  const { onboardingDone } = services.store.getState().settings;

  return runBestEffort(services, "onboarding-flag-failed", () =>
    services.onboardingFlag.write(onboardingDone)
  );
}
