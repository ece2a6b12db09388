import {
  fillField,
  pressButton,
  selectSegment,
  swipeButtonLeft,
  touchChart,
  waitForText,
} from "../support/steps";

export const states = [
  { name: "empty", scenario: "first-day" },
  { name: "none-in-range", scenario: "long-gaps" },
  { name: "one-entry", scenario: "three-days" },
  { name: "equal-values", scenario: "equal-values" },
  { name: "touched", scenario: "typical", steps: [selectSegment("90 days"), touchChart("weight")] },
  { name: "ten-years", scenario: "ten-years", steps: [selectSegment("All time")] },
  { name: "swiped", scenario: "typical", steps: [swipeButtonLeft(/Jan 18/)] },
  {
    name: "deleted",
    scenario: "typical",
    steps: [swipeButtonLeft(/Jan 18/), pressButton("Delete"), waitForText("Undo")],
  },
  {
    name: "discard-question",
    scenario: "typical",
    steps: [pressButton("Add"), fillField("Weight in kg", "68"), pressButton("Close")],
  },
  { name: "add", scenario: "typical", steps: [pressButton("Add")] },
  {
    name: "add-invalid",
    scenario: "typical",
    steps: [pressButton("Add"), fillField("Weight in kg", "500"), pressButton("Save")],
  },
  { name: "edit", scenario: "typical", steps: [pressButton(/Jan 18/), pressButton(/^Date/)] },
].map((state) => ({ path: "/weight", ...state }));
