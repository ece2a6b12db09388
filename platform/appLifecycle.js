import { AppState } from "react-native";

export const appLifecycle = {
  /** Calls listener with "active", "inactive" or "background". Returns an unsubscribe function. */
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", listener);

    return () => subscription.remove();
  },
};
