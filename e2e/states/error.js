import { pressButton, waitForText } from "../support/steps";

export const states = [
  { name: "open-fails", scenario: "open-fails", steps: [waitForText("open your history")] },
  { name: "newer-database", scenario: "newer-database", steps: [waitForText("needs an update")] },
  {
    name: "render",
    logsErrors: true,
    scenario: "render-error",
    steps: [waitForText("Something went wrong")],
  },
  {
    name: "save-fails",
    scenario: "saves-fail",
    steps: [pressButton("Good day"), waitForText("Couldn't save, try again")],
  },
  {
    name: "save-fails-in-sheet",
    scenario: "saves-fail",
    steps: [
      pressButton(/January 16,/),
      waitForText("What made this day hard?"),
      pressButton("Good day"),
      waitForText("Couldn't save, try again"),
    ],
  },
];
