import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy = {
  /** Hides the app's content in the app switcher. On Android, that also blocks screenshots. */
  setEnabled: (isEnabled) =>
    Platform.OS === "ios" ? setAppSwitcherBlur(isEnabled) : setSecureFlag(isEnabled),
};

function setAppSwitcherBlur(isEnabled) {
  return isEnabled
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

// A recreated activity has a new window without FLAG_SECURE, and preventScreenCaptureAsync does
// nothing while its earlier call is in effect. So that call is always reverted first.
async function setSecureFlag(isEnabled) {
  await ScreenCapture.allowScreenCaptureAsync();

  if (isEnabled) {
    await ScreenCapture.preventScreenCaptureAsync();
  }
}
