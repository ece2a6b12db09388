import { pressButton, scrollToText, waitForText } from "../support/steps";

export const states = [
  { name: "export", path: "/export", scenario: "typical" },
  {
    name: "export-suggestion",
    scenario: "never-exported",
    steps: [scrollToText("Export a backup")],
  },
  { name: "backups-empty", path: "/backups", scenario: "new-user" },
  {
    name: "backups",
    path: "/backups",
    scenario: "typical",
    steps: [pressButton(/^Choose a folder/), waitForText("January 21, 2027")],
  },
  {
    name: "backups-failure",
    path: "/backups",
    scenario: "never-exported",
    steps: [pressButton(/^Choose a folder/), waitForText("couldn’t be written")],
  },
  { name: "corrupt-database", scenario: "corrupt-database" },
  { name: "locked", authentication: "denied", scenario: "locked" },
];
