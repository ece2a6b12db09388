/** Every badge is earned, and the streak has three digits. */
export const scenario = { history: { dayCount: 450, recentPattern: `C${"G".repeat(400)}-` } };
