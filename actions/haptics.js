import { runBestEffort } from "./failures";

/** effectName is "confirmation", "selection" or "soft". */
export function playHaptic(services, effectName) {
  return runBestEffort(services, "haptic-failed", () => services.haptics.play(effectName));
}
