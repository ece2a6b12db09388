// Tables whose probabilities differ only by rounding error count as equally likely.
const LOG_TOLERANCE = 1e-7;

/**
 * Returns the two-sided p-value of Fisher's exact test for two groups, each
 * { goodCount, loggedCount }: the total probability of the tables with the same margins that are
 * no more likely than the observed one.
 */
export function calculateFisherPValue(first, second) {
  const totalGoodCount = first.goodCount + second.goodCount;
  const minGoodCount = Math.max(0, totalGoodCount - second.loggedCount);
  const maxGoodCount = Math.min(first.loggedCount, totalGoodCount);

  // logWeights[i] is the log probability, up to a constant, of the table in which the first group
  // has minGoodCount + i good days. Each follows from the one before by the hypergeometric ratio.
  const logWeights = [0];
  let logWeight = 0;

  for (let goodCount = minGoodCount; goodCount < maxGoodCount; goodCount += 1) {
    const otherGoodCount = totalGoodCount - goodCount;
    const numerator = (first.loggedCount - goodCount) * otherGoodCount;
    const denominator = (goodCount + 1) * (second.loggedCount - otherGoodCount + 1);
    logWeight += Math.log(numerator / denominator);
    logWeights.push(logWeight);
  }

  return calculateTailProbability(logWeights, logWeights[first.goodCount - minGoodCount]);
}

/** Returns the share of the total weight that lies in weights no larger than the observed one. */
function calculateTailProbability(logWeights, observedLogWeight) {
  // Scaling by the largest weight keeps Math.exp from overflowing.
  const maxLogWeight = logWeights.reduce((first, second) => (first > second ? first : second));
  let tailWeight = 0;
  let totalWeight = 0;

  for (const logWeight of logWeights) {
    const weight = Math.exp(logWeight - maxLogWeight);
    totalWeight += weight;
    tailWeight += logWeight <= observedLogWeight + LOG_TOLERANCE ? weight : 0;
  }

  return tailWeight / totalWeight;
}
