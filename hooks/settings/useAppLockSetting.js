import { setAppLockEnabled } from "../../actions/appLock";
import { useShowToast } from "../../context/toast";
import { useSaveAction } from "../useAction";
import { useSetting } from "../useAppStore";

export function useAppLockSetting() {
  const showToast = useShowToast();
  const runSetAppLockEnabled = useSaveAction(setAppLockEnabled);

  async function setEnabled(isEnabled) {
    const { result } = await runSetAppLockEnabled(isEnabled);

    if (isEnabled && result === "unavailable") {
      showToast({ message: "Set a passcode or screen lock in your phone’s settings first" });
    }
  }

  return { isEnabled: useSetting("appLockEnabled"), setEnabled };
}
