import { CHALLENGING, GOOD } from "./outcomes";

/** usualOutcome only orders the tags that have not been used yet. Ids are stored: never change one. */
export const BUILT_IN_TAGS = [
  { id: "stressed", name: "Stressed", usualOutcome: CHALLENGING },
  { id: "tired", name: "Tired", usualOutcome: CHALLENGING },
  { id: "low-mood", name: "Low mood", usualOutcome: CHALLENGING },
  { id: "bored", name: "Bored", usualOutcome: CHALLENGING },
  { id: "lonely", name: "Lonely", usualOutcome: CHALLENGING },
  { id: "very-hungry", name: "Very hungry", usualOutcome: CHALLENGING },
  { id: "skipped-a-meal", name: "Skipped a meal", usualOutcome: CHALLENGING },
  { id: "social-event", name: "Social event", usualOutcome: null },
  { id: "travel", name: "Travel", usualOutcome: null },
  { id: "slept-well", name: "Slept well", usualOutcome: GOOD },
  { id: "regular-meals", name: "Regular meals", usualOutcome: GOOD },
  { id: "ate-slowly", name: "Ate slowly", usualOutcome: GOOD },
  { id: "ate-with-others", name: "Ate with others", usualOutcome: GOOD },
  { id: "time-outside", name: "Time outside", usualOutcome: GOOD },
];
