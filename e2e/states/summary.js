import { pressButton, scrollToText, selectSegment, toggleSwitch } from "../support/steps";

export const states = [
  { name: "default", scenario: "typical" },
  { name: "empty", scenario: "new-user" },
  {
    name: "notes-left-out",
    scenario: "ten-years",
    steps: [
      selectSegment("Year"),
      toggleSwitch("Notes"),
      toggleSwitch("Weight"),
      scrollToText("older notes"),
    ],
  },
  { name: "custom", scenario: "typical", steps: [selectSegment("Custom")] },
  {
    name: "too-long",
    scenario: "typical",
    steps: [selectSegment("Custom"), pressButton(/^From/), fillDate("2020-01-01")],
  },
  {
    name: "empty-period",
    scenario: "typical",
    steps: [
      selectSegment("Custom"),
      ...[/^From/, /^To/].flatMap((name) => [
        pressButton(name),
        fillDate("2020-01-01"),
        pressButton(name),
      ]),
    ],
  },
].map((state) => ({ path: "/summary", ...state }));

function fillDate(date) {
  return (page) => page.getByLabel("Choose a date").fill(date);
}
