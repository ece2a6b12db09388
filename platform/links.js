import { openSettings, openURL } from "expo-linking";

export const links = { openSystemSettings: openSettings, openUrl: openURL };
