import { useEffect, useEffectEvent } from "react";
import { unlockApp, watchAppLock } from "../actions/appLock";
import { runBestEffort } from "../actions/failures";
import { useServices } from "../context/services";
import { useAppStore, useSetting } from "./useAppStore";
import { useSingleFlight } from "./useSingleFlight";

/** Runs the app lock. It prompts once each time the app locks; unlock prompts again. */
export function useAppLock() {
  const services = useServices();
  const isEnabled = useSetting("appLockEnabled");
  const lockStatus = useAppStore((state) => state.lockStatus);
  const unlock = useSingleFlight(() => unlockApp(services));
  const unlockFromEffect = useEffectEvent(unlock);

  useEffect(() => watchAppLock(services), [services]);

  useEffect(() => {
    runBestEffort(services, "screen-privacy-failed", () =>
      services.screenPrivacy.setEnabled(isEnabled)
    );
  }, [isEnabled, services]);

  useEffect(() => {
    if (lockStatus === "locked") {
      unlockFromEffect();
    }
  }, [lockStatus]);

  return { lockStatus, unlock };
}
