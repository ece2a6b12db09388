/** Onboarding was finished today, and there are no check-ins. */
export const scenario = {};
