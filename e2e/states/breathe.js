import { pressButton } from "../support/steps";

export const states = [
  { name: "breathing" },
  { name: "question", steps: [pressButton("Skip")] },
  { name: "suggestion", steps: [pressButton("Skip"), pressButton("Hungry")] },
  {
    name: "suggestion-without-note",
    scenario: "new-user",
    steps: [pressButton("Skip"), pressButton("Lonely")],
  },
].map((state) => ({ path: "/breathe", scenario: "typical", ...state }));
