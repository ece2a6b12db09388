import { runBestEffort } from "./failures";

/** effectName is "confirmation" or "selection". */
export function playHaptic(services, effectName) {
  return runBestEffort(services, "haptic-failed", () => services.haptics.play(effectName));
}
