/** 30 consecutive check-ins up to yesterday, and as many daily weights. */
export const scenario = {
  history: { dayCount: 30 },
  settings: { weightEnabled: true },
  weights: { entryCount: 30 },
};
