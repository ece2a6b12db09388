import { CHALLENGING, GOOD } from "../constants/outcomes";
import { countDaysBetween } from "./localDates";

export function filterByOutcome(checkIns, outcome) {
  return checkIns.filter((checkIn) => checkIn.outcome === outcome);
}

/** Counts checkIns by outcome. goodRate is goodCount / loggedCount, or null without check-ins. */
export function countOutcomes(checkIns) {
  const loggedCount = checkIns.length;
  const goodCount = filterByOutcome(checkIns, GOOD).length;

  return {
    challengingCount: loggedCount - goodCount,
    goodCount,
    goodRate: loggedCount === 0 ? null : goodCount / loggedCount,
    loggedCount,
  };
}

/** Counts the check-ins whose previous calendar date is challenging. The good ones are comebacks. */
export function countOutcomesAfterChallengingDay(checkIns) {
  return countOutcomes(
    checkIns.filter((checkIn, index) => {
      const previous = checkIns[index - 1];

      return (
        previous?.outcome === CHALLENGING && countDaysBetween(previous.date, checkIn.date) === 1
      );
    })
  );
}
