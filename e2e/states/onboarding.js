import { pressButton } from "../support/steps";

export const states = [
  { name: "first-card" },
  { name: "second-card", steps: [pressButton("Next")] },
  { name: "third-card", steps: [pressButton("Next"), pressButton("Next")] },
  { name: "setup", steps: [pressButton("Skip")] },
];
