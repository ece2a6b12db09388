import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

export const authentication = {
  /**
   * Prompts for biometrics, with the passcode as the fallback. Resolves to "granted", "denied",
   * or "unavailable" when the phone has no screen lock.
   */
  async authenticate() {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
      return "unavailable";
    }

    const { success } = await authenticateAsync({ promptMessage: "Unlock Lovage" });

    return success ? "granted" : "denied";
  },
};
