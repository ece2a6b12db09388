import { pressButton, scrollToText, waitForText } from "../support/steps";

const path = "/badges";

export const states = [
  { name: "none-earned", path, scenario: "new-user" },
  { name: "none-earned-end", path, scenario: "new-user", steps: [scrollToText("Comeback")] },
  { name: "some-earned", path, scenario: "typical" },
  { name: "all-earned", path, scenario: "all-badges" },
  { name: "streaks-hidden", path, scenario: "streaks-hidden" },
  {
    name: "detail-earned",
    path,
    scenario: "typical",
    steps: [pressButton(/^One week/), waitForText("Close")],
  },
  {
    name: "detail-locked",
    path,
    scenario: "typical",
    steps: [pressButton(/^Taking root/), waitForText("Close")],
  },
  {
    name: "detail-comeback-locked",
    path,
    scenario: "new-user",
    steps: [pressButton(/^Comeback/), waitForText("Close")],
  },
  {
    name: "celebration",
    scenario: "comeback-ready",
    steps: [pressButton("Good day"), waitForText("New badge")],
  },
  {
    name: "celebration-of-two",
    scenario: "two-badges-ready",
    steps: [pressButton("Good day"), waitForText("2 new badges")],
  },
];
