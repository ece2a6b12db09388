import {
  fillField,
  longPressButton,
  openTab,
  pressButton,
  scrollToText,
  toggleChip,
  toggleSwitch,
  waitForText,
} from "../support/steps";

const AFTER_MIDNIGHT = "2027-01-21T00:30";
const LOG_GOOD_DAY = [pressButton("Good day"), waitForText("Today was good")];
const LOG_CHALLENGING_DAY = [pressButton("Challenging day"), waitForText("Today is noted")];
const OPEN_CLEAR_SHEET = [...LOG_GOOD_DAY, longPressButton("Good day"), waitForText("Clear today")];

export const states = [
  { name: "empty", scenario: "new-user" },
  { name: "first-check-in", scenario: "new-user", steps: LOG_GOOD_DAY },
  { name: "unlogged", scenario: "typical" },
  { name: "good", scenario: "typical", steps: LOG_GOOD_DAY },
  { name: "challenging", scenario: "typical", steps: LOG_CHALLENGING_DAY },
  {
    name: "note",
    scenario: "typical",
    steps: [
      ...LOG_CHALLENGING_DAY,
      fillField("What made today hard?", "Worked through lunch, then ate in a rush"),
    ],
  },
  { name: "long-note", scenario: "long-text", steps: [scrollToText("What made today hard?")] },
  { name: "long-streak", scenario: "long-text", steps: LOG_GOOD_DAY },
  { name: "clear-sheet", scenario: "typical", steps: OPEN_CLEAR_SHEET },
  {
    name: "cleared-with-undo",
    scenario: "typical",
    steps: [...OPEN_CLEAR_SHEET, pressButton("Clear today"), waitForText("Undo")],
  },
  {
    name: "yesterday-unlogged",
    scenario: "yesterday-unlogged",
    steps: [scrollToText("And how was yesterday?")],
  },
  {
    name: "move-to-yesterday",
    now: AFTER_MIDNIGHT,
    scenario: "yesterday-unlogged",
    steps: [...LOG_GOOD_DAY, scrollToText("Move to yesterday")],
  },
  {
    name: "moved-to-yesterday",
    now: AFTER_MIDNIGHT,
    scenario: "yesterday-unlogged",
    steps: [...LOG_GOOD_DAY, pressButton("Move to yesterday"), waitForText("Moved to yesterday")],
  },
  {
    name: "reminder-answered",
    answer: "2027-01-20,challenging",
    scenario: "yesterday-unlogged",
    steps: [waitForText("is saved as")],
  },
  {
    name: "reminder-too-old",
    answer: "2027-01-09,good",
    scenario: "typical",
    steps: [waitForText("nothing was saved")],
  },
  {
    name: "good-with-tags",
    scenario: "typical",
    steps: [
      ...LOG_GOOD_DAY,
      pressButton("Add a note or tags"),
      pressButton("More…"),
      toggleChip("Slept well"),
      scrollToText("Slept well"),
    ],
  },
  {
    name: "long-tag-names",
    scenario: "long-tag-names",
    steps: [
      ...LOG_CHALLENGING_DAY,
      pressButton("More…"),
      toggleChip(/^Stressed/),
      scrollToText(/^Stressed/),
    ],
  },
  { name: "after-inactivity", scenario: "long-gaps", steps: [scrollToText("good to see you")] },
  {
    name: "new-week",
    now: "2027-01-24T20:41",
    scenario: "typical",
    steps: [scrollToText("See your week")],
  },
  {
    name: "streaks-hidden",
    path: "/settings",
    scenario: "typical",
    steps: [toggleSwitch("Show streaks"), openTab("Today")],
  },
  { name: "all-badges", scenario: "all-badges", steps: [scrollToText("Every milestone reached")] },
];
