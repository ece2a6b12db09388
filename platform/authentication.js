import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import { AppState } from "react-native";

export const authentication = {
  /**
   * Prompts for biometrics, with the passcode as the fallback. Resolves to "granted", "denied",
   * or "unavailable" when the phone has no screen lock.
   */
  async authenticate() {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
      return "unavailable";
    }

    // In the background, Android's prompt never reports a result, and blocks every later prompt.
    if (AppState.currentState === "background") {
      await waitUntilActive();
    }

    const { success } = await authenticateAsync({ promptMessage: "Unlock Lovage" });

    return success ? "granted" : "denied";
  },
};

function waitUntilActive() {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        subscription.remove();
        resolve();
      }
    });
  });
}
