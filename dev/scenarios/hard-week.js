/** Two weeks of mostly challenging days. */
export const scenario = {
  history: { dayCount: 28, noteRate: 0.5, recentPattern: "CGCC-CCGCCGCC-" },
};
