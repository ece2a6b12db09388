/** The app lock is on. Add `&authentication=denied` to stay on the lock screen. */
export const scenario = { history: { dayCount: 20 }, settings: { appLockEnabled: true } };
