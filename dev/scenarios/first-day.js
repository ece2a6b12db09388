/** One check-in, and an empty weight log. */
export const scenario = { history: { recentPattern: "G" }, settings: { weightEnabled: true } };
