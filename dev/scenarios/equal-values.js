/** Every day is good and every weight is the same, in lb. */
export const scenario = {
  history: { dayCount: 90, goodRate: 1 },
  settings: { weightEnabled: true, weightUnit: "lb" },
  weights: { entryCount: 8, intervalDays: 4, variationKg: 0 },
};
