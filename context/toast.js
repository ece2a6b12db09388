import { createContext, use, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

const BASE_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 60;
const ACTION_DURATION_MS = 10000;

const ActiveToastContext = createContext(null);
const ShowToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }

    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action
      ? ACTION_DURATION_MS
      : BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);

    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <ActiveToastContext value={toast}>{children}</ActiveToastContext>
    </ShowToastContext>
  );
}

export function useActiveToast() {
  return use(ActiveToastContext);
}

/** Returns showToast({ action?: { label, onPress }, message }). showToast(null) hides the toast. */
export function useShowToast() {
  return use(ShowToastContext);
}
