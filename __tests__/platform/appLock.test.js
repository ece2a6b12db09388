import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { AppState, Platform } from "react-native";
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

  describe("in the background", () => {
    beforeEach(() => {
      AppState.currentState = "background";
      getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
      authenticateAsync.mockResolvedValue({ success: true });
    });

    afterEach(() => {
      AppState.currentState = "active";
    });

    test("does not prompt", async () => {
      authentication.authenticate();
      await jest.runAllTimersAsync();

      expect(authenticateAsync).not.toHaveBeenCalled();
    });

    test("prompts when the app becomes active", async () => {
      const resultPromise = authentication.authenticate();
      await jest.runAllTimersAsync();
      const [, listener] = AppState.addEventListener.mock.lastCall;

      listener("active");

      expect(await resultPromise).toBe("granted");
    });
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

test("on Android, enabling screenPrivacy reverts the call made for an earlier activity", async () => {
  const platformProperty = jest.replaceProperty(Platform, "OS", "android");

  await screenPrivacy.setEnabled(true);
  platformProperty.restore();

  const [allowIndex] = ScreenCapture.allowScreenCaptureAsync.mock.invocationCallOrder;
  const [preventIndex] = ScreenCapture.preventScreenCaptureAsync.mock.invocationCallOrder;
  expect(allowIndex).toBeLessThan(preventIndex);
});
