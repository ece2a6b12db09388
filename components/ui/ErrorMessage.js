import IconNote from "./IconNote";
import { useAnnouncement } from "./useAnnouncement";

/** Shows and announces message. Renders nothing without one. */
export default function ErrorMessage({ color = "danger", message }) {
  useAnnouncement(message);

  return message ? (
    <IconNote color={color} icon="alert">
      {message}
    </IconNote>
  ) : null;
}
