import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";
import { authentication } from "../../platform/authentication";
import { screenPrivacy } from "../../platform/screenPrivacy";

jest.mock("expo-local-authentication", () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: jest.requireActual("expo-local-authentication").SecurityLevel,
}));
jest.mock("expo-screen-capture", () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

describe("authentication", () => {
  test.each([
    ["NONE", { error: "not_enrolled", success: false }, "unavailable"],
    ["SECRET", { success: true }, "granted"],
    ["BIOMETRIC_STRONG", { success: true }, "granted"],
    ["BIOMETRIC_STRONG", { error: "user_cancel", success: false }, "denied"],
    ["BIOMETRIC_WEAK", { error: "lockout", success: false }, "denied"],
  ])("at level %s, the prompt result %j is %s", async (levelName, promptResult, expectedResult) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[levelName]);
    authenticateAsync.mockResolvedValue(promptResult);

    expect(await authentication.authenticate()).toBe(expectedResult);
  });

  test("keeps the passcode fallback", async () => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
    authenticateAsync.mockResolvedValue({ success: true });

    await authentication.authenticate();

    expect(authenticateAsync.mock.lastCall[0]).not.toHaveProperty("disableDeviceFallback", true);
  });
});

test.each([
  [
    true,
    {
      android: ScreenCapture.preventScreenCaptureAsync,
      ios: ScreenCapture.enableAppSwitcherProtectionAsync,
    },
  ],
  [
    false,
    {
      android: ScreenCapture.allowScreenCaptureAsync,
      ios: ScreenCapture.disableAppSwitcherProtectionAsync,
    },
  ],
])(
  "screenPrivacy.setEnabled(%p) calls the platform's function",
  async (isEnabled, functionsByPlatform) => {
    await screenPrivacy.setEnabled(isEnabled);

    expect(functionsByPlatform[Platform.OS]).toHaveBeenCalledTimes(1);
  }
);
