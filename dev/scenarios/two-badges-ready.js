/** A good day today is both the seventh in a row and the tenth in total. */
export const scenario = { history: { dayCount: 10, recentPattern: "GGG-GGGGGG-" } };
