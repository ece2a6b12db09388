import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import IconNote from "./IconNote";

/** Shows and announces message. Renders nothing without one. */
export default function ErrorMessage({ color = "danger", message }) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <IconNote color={color} icon="alert">
      {message}
    </IconNote>
  ) : null;
}
