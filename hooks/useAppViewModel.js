import { useFonts } from "expo-font";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { watchDeviceState } from "../actions/deviceState";
import { recordFailure } from "../actions/failures";
import { launchApp } from "../actions/launch";
import { useServices } from "../context/services";
import { FONT_ASSETS } from "../design";
import { useAppStore, useSetting } from "./useAppStore";

/** Launches the app. loadStatus stays "loading", behind the splash, until fonts and data settle. */
export function useAppViewModel() {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const dataStatus = useAppStore((state) => state.loadStatus);
  const locale = useAppStore((state) => state.locale);
  const appearance = useSetting("appearance");
  const isOnboardingDone = useSetting("onboardingDone");
  const isWeightEnabled = useSetting("weightEnabled");
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const loadStatus = areFontsLoaded || fontError ? dataStatus : "loading";

  useEffect(() => {
    launchApp(services);

    return watchDeviceState(services);
  }, [services]);

  useEffect(() => {
    if (loadStatus !== "loading") {
      services.splashScreen.hide();
    }
  }, [loadStatus, services]);

  return {
    colorScheme: appearance === "system" ? systemColorScheme : appearance,
    loadStatus,
    locale,
    recordRenderError: (error) => recordFailure(services, "render-failed", error),
    retryLaunch: () => launchApp(services),
    routeGuards: { isOnboardingDone, isWeightEnabled },
  };
}
