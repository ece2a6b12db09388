import { pressButton, waitForText } from "../support/steps";

const path = "/calendar";

export const states = [
  { name: "empty", path, scenario: "new-user" },
  { name: "current-month", path, scenario: "typical" },
  { name: "previous-month", path, scenario: "typical", steps: [pressButton("Previous month")] },
  {
    name: "day-good",
    path,
    scenario: "typical",
    steps: [pressButton(/January 17,/), waitForText("What helped that day?")],
  },
  {
    name: "day-challenging",
    path,
    scenario: "typical",
    steps: [pressButton(/January 16,/), waitForText("What made this day hard?")],
  },
  {
    name: "day-unlogged",
    path,
    scenario: "yesterday-unlogged",
    steps: [pressButton(/January 20,/), waitForText("How was this day?")],
  },
  {
    name: "day-long-note",
    path,
    scenario: "long-text",
    steps: [pressButton(/January 20,/), waitForText("280/280")],
  },
  {
    name: "day-read-only",
    path,
    scenario: "typical",
    steps: [pressButton(/January 11,/), waitForText("read-only")],
  },
  {
    name: "day-read-only-unlogged",
    path,
    scenario: "typical",
    steps: [pressButton(/January 9,/), waitForText("read-only")],
  },
  {
    name: "day-read-only-long-note",
    path,
    scenario: "long-text",
    steps: [pressButton(/January 11,/), waitForText("read-only")],
  },
];
