import { fillField, pressButton, selectSegment, toggleChip } from "../support/steps";

const OPEN_NOTES = selectSegment("Notes");

export const states = [
  { name: "empty", scenario: "new-user", steps: [OPEN_NOTES] },
  { name: "list", steps: [OPEN_NOTES] },
  { name: "filters", steps: [OPEN_NOTES, pressButton("Show filters"), toggleChip("Stressed")] },
  { name: "no-results", steps: [OPEN_NOTES, fillField("Search your notes", "zeppelin")] },
].map((state) => ({ path: "/calendar", scenario: "typical", ...state }));
