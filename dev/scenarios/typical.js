/** Five months with some notes: a best streak of 12, a streak of 4, and today unlogged. */
export const scenario = {
  history: {
    dayCount: 155,
    loggedRate: 0.9,
    notesByDaysAgo: {
      5: "Birthday dinner, and I arrived very hungry",
      10: "Back-to-back meetings, ate at my desk",
    },
    recentPattern: "CGGGGGGGGGGGGCGG-GCGG-GCGGGG-",
  },
  settings: { weightEnabled: true },
  weights: { entryCount: 50, intervalDays: 3 },
};
