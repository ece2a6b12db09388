import { array, constantFrom, integer, record } from "fast-check";
import { addDays } from "../utils/localDates";
import { createCheckIn } from "./builders";

export const PROPERTY_OPTIONS = { numRuns: 100, seed: 20270121 };

/** null is an unlogged date. */
export const outcomeArbitrary = constantFrom("good", "challenging", null);

// Independent days would almost never form a long streak, so a history is made of runs.
const outcomesArbitrary = array(
  record({ length: constantFrom(1, 1, 1, 2, 3, 6, 7, 13, 29, 30), outcome: outcomeArbitrary }),
  { maxLength: 20, minLength: 1, size: "max" }
).map((runs) => runs.flatMap(({ length, outcome }) => Array(length).fill(outcome)));

/** { checkIns, outcomes, today }. outcomes ends with today; checkIns may include tomorrow. */
export const historyArbitrary = record({
  outcomes: outcomesArbitrary,
  today: integer({ max: 730, min: 0 }).map((dayCount) => addDays("2027-01-01", dayCount)),
  tomorrowOutcome: outcomeArbitrary,
}).map(({ outcomes, today, tomorrowOutcome }) => ({
  checkIns: [...outcomes, tomorrowOutcome]
    .map((outcome, index) =>
      createCheckIn({ date: addDays(today, index + 1 - outcomes.length), outcome })
    )
    .filter(({ outcome }) => outcome !== null),
  outcomes,
  today,
}));
