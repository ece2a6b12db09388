export const GOOD = "good";
export const CHALLENGING = "challenging";

export const OUTCOMES = [GOOD, CHALLENGING];

export const OUTCOME_LABELS = { [GOOD]: "Good day", [CHALLENGING]: "Challenging day" };
export const SHORT_OUTCOME_LABELS = { [GOOD]: "Good", [CHALLENGING]: "Challenging" };
export const UNLOGGED_LABEL = "Not logged";
