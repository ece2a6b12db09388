/** Eight months in which Fridays are harder and most days are tagged. */
export const scenario = {
  history: { dayCount: 240, goodRate: 0.78, goodRatesByWeekday: { 5: 0.3 }, taggedRate: 0.7 },
};
