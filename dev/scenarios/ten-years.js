/** 3,650 consecutive check-ins up to yesterday, and as many daily weights. */
export const scenario = {
  history: { dayCount: 3650 },
  settings: { weightEnabled: true },
  weights: { entryCount: 3650 },
};
