import { PALETTES } from "../../design/colors";

// TextField shows focus with its border, so it needs no focus ring. react-native-web ignores
// thumbColor while a Switch is on, and renders the thumb just before the input.
const CONTROL_CSS = `
  input:not([type="date"], [type="time"]), textarea { outline: none; }
  div:has(+ input[role="switch"]) { background-color: ${PALETTES.light.switchThumb} !important; }
`;

/** Makes text fields and switches look as they do on a phone. */
export function applyControlStyles() {
  const styleElement = document.createElement("style");
  styleElement.textContent = CONTROL_CSS;
  document.head.append(styleElement);
}
