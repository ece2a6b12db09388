import { hide, preventAutoHideAsync } from "expo-splash-screen";

export const splashScreen = { hide, preventAutoHide: preventAutoHideAsync };
