import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { PALETTES } from "../design";

/** Holds "light" or "dark". */
export const ColorSchemeContext = createContext("light");

export function useActiveColorScheme() {
  return use(ColorSchemeContext);
}

export function useColors() {
  return PALETTES[useActiveColorScheme()];
}

/** Builds defineStyles(colors) once per palette, and returns a hook that selects the active one. */
export function createThemedStyles(defineStyles) {
  const styleSheets = {
    dark: StyleSheet.create(defineStyles(PALETTES.dark)),
    light: StyleSheet.create(defineStyles(PALETTES.light)),
  };

  return function useStyles() {
    return styleSheets[useActiveColorScheme()];
  };
}
