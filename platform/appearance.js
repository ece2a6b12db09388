import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

export const appearance = {
  /** Applies "system", "light" or "dark" to the system's own views, such as dialogs and pickers. */
  setMode: (mode) => Appearance.setColorScheme(mode === "system" ? "unspecified" : mode),
  setWindowBackground: setBackgroundColorAsync,
};
