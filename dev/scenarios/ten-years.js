/** 3,650 consecutive check-ins up to yesterday. */
export const scenario = { history: { dayCount: 3650 } };
