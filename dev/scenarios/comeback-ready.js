/** Yesterday was the first challenging day, so a good day today earns Comeback. */
export const scenario = { history: { dayCount: 3, recentPattern: "GGC-" } };
