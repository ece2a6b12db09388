// These sentences say "so far" and "tended to", show their counts, and never claim a cause.

import { formatCount, getWeekdayName } from "./textFormats";

export function describeWeekdayPattern({ group, isPositive, others, subject }) {
  const tendency = isPositive ? "go well" : "be harder";
  const verb = group.goodCount === 1 ? "was" : "were";

  return (
    `So far, ${getWeekdayName(subject)}s have tended to ${tendency}: ` +
    `${formatGoodShare(group)} ${verb} good, against ${formatGoodShare(others)} other days.`
  );
}

export function describeTagPattern({ isPositive, subject }) {
  return `So far, days with “${subject.name}” have tended to ${isPositive ? "go well" : "be harder"}.`;
}

/** counts is the result of countOutcomesAfterChallengingDay. */
export function describeComebacks({ goodCount, loggedCount }) {
  return `A good day followed a challenging one ${goodCount} of ${formatCount(loggedCount, "time")}.`;
}

export function formatGoodShare({ goodCount, loggedCount }) {
  return `${goodCount} of ${loggedCount}`;
}
