import { pressButton, toggleSwitch } from "../support/steps";

export const states = [
  { name: "first-card" },
  { name: "second-card", steps: [pressButton("Next")] },
  { name: "third-card", steps: [pressButton("Next"), pressButton("Next")] },
  { name: "setup", steps: [pressButton("Skip")] },
  { name: "setup-reminder-on", steps: [pressButton("Skip"), toggleSwitch("Daily reminder")] },
  {
    name: "setup-reminder-denied",
    permission: "denied",
    steps: [pressButton("Skip"), toggleSwitch("Daily reminder")],
  },
];
