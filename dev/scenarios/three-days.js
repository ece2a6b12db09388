/** The smallest history that has charts: three check-ins and one weight. */
export const scenario = {
  history: { dayCount: 2, recentPattern: "GCG" },
  settings: { weightEnabled: true },
  weights: { entryCount: 1 },
};
