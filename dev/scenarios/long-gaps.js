/** A year with unlogged months, no check-in for 40 days and no weight for 100. */
export const scenario = {
  history: {
    dayCount: 365,
    loggedRate: 0.5,
    recentPattern: `${"-".repeat(70)}GCG${"-".repeat(70)}GGGC${"-".repeat(40)}`,
  },
  settings: { weightEnabled: true },
  weights: { endDaysAgo: 100, entryCount: 20, intervalDays: 7 },
};
