import { useFonts } from "expo-font";
import { useEffect } from "react";
import { watchDeviceState } from "../actions/deviceState";
import { recordFailure, runBestEffort } from "../actions/failures";
import { launchApp } from "../actions/launch";
import { watchReminders } from "../actions/reminderSchedule";
import { useServices } from "../context/services";
import { FONT_ASSETS } from "../design";
import { useAppearance } from "./useAppearance";
import { useAppStore, useSetting } from "./useAppStore";

/** Launches the app. loadStatus stays "loading", behind the splash, until fonts and data settle. */
export function useAppViewModel() {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const colorScheme = useAppearance();
  const dataStatus = useAppStore((state) => state.loadStatus);
  const locale = useAppStore((state) => state.locale);
  const hasImportFile = useAppStore((state) => state.importFile !== null);
  const isOnboardingDone = useSetting("onboardingDone");
  const isWeightEnabled = useSetting("weightEnabled");
  const loadStatus = areFontsLoaded || fontError ? dataStatus : "loading";

  useEffect(() => watchDeviceState(services), [services]);
  useEffect(() => watchReminders(services), [services]);

  useEffect(() => {
    launchApp(services);
  }, [services]);

  useEffect(() => {
    if (loadStatus !== "loading") {
      runBestEffort(services, "splash-screen-failed", services.splashScreen.hide);
    }
  }, [loadStatus, services]);

  return {
    colorScheme,
    loadStatus,
    locale,
    recordRenderError: (error) => recordFailure(services, "render-failed", error),
    retryLaunch: () => launchApp(services),
    routeGuards: { hasImportFile, isOnboardingDone, isWeightEnabled },
  };
}
