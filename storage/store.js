import { createStore } from "zustand/vanilla";
import { createEmptyUserData } from "./userData";

/** Creates the store, which holds the last committed user data and the device's date and locale. */
export function createAppStore({ currentTime, locale, today }) {
  return createStore(() => ({
    ...createEmptyUserData(today),
    currentTime,
    importFile: null,
    loadStatus: "loading",
    locale,
    lockStatus: "unlocked",
    today,
  }));
}
