import { NavigationBar } from "expo-navigation-bar";
import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PALETTES } from "../design";
import { LocaleContext } from "./locale";
import { ColorSchemeContext } from "./theme";
import { ToastProvider } from "./toast";

export default function AppProviders({ children, colorScheme, locale }) {
  const { background, divider, good, text } = PALETTES[colorScheme];
  const systemBarContentStyle = colorScheme === "dark" ? "light" : "dark";
  const navigationTheme = {
    ...DefaultTheme,
    colors: { background, border: divider, card: background, primary: good, text },
    dark: colorScheme === "dark",
  };

  return (
    <GestureHandlerRootView style={{ backgroundColor: background, flex: 1 }}>
      <KeyboardProvider preload={false}>
        <ThemeProvider value={navigationTheme}>
          <ColorSchemeContext value={colorScheme}>
            <LocaleContext value={locale}>
              <StatusBar style={systemBarContentStyle} />
              <NavigationBar style={systemBarContentStyle} />
              <ToastProvider>{children}</ToastProvider>
            </LocaleContext>
          </ColorSchemeContext>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
