import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { runBestEffort } from "../../actions/failures";
import { playHaptic } from "../../actions/haptics";
import { BREATHING_PHASES } from "../../constants/breathing";
import { useServices } from "../../context/services";

/**
 * Steps through BREATHING_PHASES, with a haptic and an announcement for each. phase is null at
 * the end, and progress is the fraction of the exercise that is over when phase ends.
 */
export function useBreathingTimer() {
  const services = useServices();
  const [phaseIndex, setPhaseIndex] = useState(0);
  const isRunning = phaseIndex < BREATHING_PHASES.length;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }

    const { durationMs, instruction } = BREATHING_PHASES[phaseIndex];
    const timeoutId = setTimeout(() => setPhaseIndex(phaseIndex + 1), durationMs);
    playHaptic(services, "soft");
    AccessibilityInfo.announceForAccessibility(instruction);

    return () => clearTimeout(timeoutId);
  }, [isRunning, phaseIndex, services]);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }

    runBestEffort(services, "wake-lock-failed", services.wakeLock.acquire);

    return () => {
      runBestEffort(services, "wake-lock-failed", services.wakeLock.release);
    };
  }, [isRunning, services]);

  return {
    phase: BREATHING_PHASES[phaseIndex] ?? null,
    progress:
      sumDurations(BREATHING_PHASES.slice(0, phaseIndex + 1)) / sumDurations(BREATHING_PHASES),
    skip: () => setPhaseIndex(BREATHING_PHASES.length),
  };
}

function sumDurations(phases) {
  return phases.reduce((sum, { durationMs }) => sum + durationMs, 0);
}
