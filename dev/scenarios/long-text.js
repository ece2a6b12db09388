import { MAX_NOTE_LENGTH } from "../../constants/limits";

const LONG_NOTE = "".padEnd(
  MAX_NOTE_LENGTH,
  "Meetings ran through lunch, the train was late, and I ate standing up in the kitchen. "
);
const UNBROKEN_NOTE = "W".repeat(MAX_NOTE_LENGTH);

/** Notes of the maximum length today, yesterday and ten days ago, and a four-digit best streak. */
export const scenario = {
  history: {
    dayCount: 1200,
    goodRate: 1,
    notesByDaysAgo: { 0: LONG_NOTE, 1: UNBROKEN_NOTE, 10: LONG_NOTE },
    recentPattern: "C",
  },
};
