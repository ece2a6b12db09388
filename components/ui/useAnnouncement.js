import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak message, if there is one, on mount and whenever it changes. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}

/** Has the screen reader speak message whenever it changes, but not on mount. */
export function useChangeAnnouncement(message) {
  const previousMessageRef = useRef(message);

  useEffect(() => {
    if (message !== previousMessageRef.current) {
      previousMessageRef.current = message;
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
