import { fillField, pressButton, scrollToText, toggleSwitch } from "../support/steps";

export const states = [
  { name: "defaults", scenario: "new-user" },
  { name: "reminder-on", steps: [toggleSwitch("Daily reminder")] },
  { name: "reminder-denied", permission: "denied", steps: [toggleSwitch("Daily reminder")] },
  { name: "appearance-picker", steps: [pressButton(/^Appearance/), scrollToText("Appearance")] },
  { name: "end", steps: [scrollToText("About")] },
  { name: "delete", steps: [pressButton("Delete all data")] },
  {
    name: "delete-confirmed",
    steps: [pressButton("Delete all data"), fillField("Type DELETE to confirm", "DELETE")],
  },
  { name: "support", path: "/support" },
  { name: "about", path: "/about" },
  { name: "privacy", path: "/privacy" },
].map((state) => ({ path: "/settings", scenario: "typical", ...state }));
