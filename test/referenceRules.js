// Slow, literal versions of the streak and badge rules. They share no code with utils/.
// outcomes[i] is "good", "challenging" or null for consecutive dates; the last element is today.

export function calculateExpectedCurrentStreak(outcomes) {
  return countTrailingGoodDays(outcomes.at(-1) === null ? outcomes.slice(0, -1) : outcomes);
}

export function calculateExpectedBestStreak(outcomes) {
  return Math.max(
    ...outcomes.map((_, index) => countTrailingGoodDays(outcomes.slice(0, index + 1)))
  );
}

export function listExpectedBadgeIds(outcomes) {
  const bestStreak = calculateExpectedBestStreak(outcomes);
  const goodCount = outcomes.filter((outcome) => outcome === "good").length;
  const loggedCount = outcomes.filter((outcome) => outcome !== null).length;
  const hasComeback = outcomes.some(
    (outcome, index) => outcome === "good" && outcomes[index - 1] === "challenging"
  );

  return [
    ...[3, 7, 14, 30, 60, 100, 365]
      .filter((threshold) => bestStreak >= threshold)
      .map((threshold) => `streak-${threshold}`),
    ...[10, 50, 100]
      .filter((threshold) => goodCount >= threshold)
      .map((threshold) => `total-good-${threshold}`),
    ...(loggedCount >= 30 ? ["total-logged-30"] : []),
    ...(hasComeback ? ["comeback"] : []),
  ];
}

function countTrailingGoodDays(outcomes) {
  return outcomes.length - 1 - outcomes.findLastIndex((outcome) => outcome !== "good");
}
