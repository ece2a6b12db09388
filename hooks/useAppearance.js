import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { runBestEffort } from "../actions/failures";
import { useServices } from "../context/services";
import { PALETTES } from "../design";
import { useSetting } from "./useAppStore";

/** Applies the appearance setting to the system's views, and returns "light" or "dark". */
export function useAppearance() {
  const services = useServices();
  const mode = useSetting("appearance");
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = mode === "system" ? systemColorScheme : mode;

  useEffect(() => {
    runBestEffort(services, "appearance-failed", () => services.appearance.setMode(mode));
  }, [mode, services]);

  useEffect(() => {
    runBestEffort(services, "appearance-failed", () =>
      services.appearance.setWindowBackground(PALETTES[colorScheme].background)
    );
  }, [colorScheme, services]);

  return colorScheme;
}
