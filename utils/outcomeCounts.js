import { CHALLENGING, GOOD } from "../constants/outcomes";
import { countDaysBetween } from "./localDates";

/** Counts checkIns by outcome. goodRate is goodCount / loggedCount, or null without check-ins. */
export function countOutcomes(checkIns) {
  const loggedCount = checkIns.length;
  const goodCount = checkIns.filter(({ outcome }) => outcome === GOOD).length;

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
