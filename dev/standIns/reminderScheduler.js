import { createFakeReminderScheduler } from "../fakes/fakeReminderScheduler";

/** `?permission=denied` denies the notification permission. */
export function createStandIn({ permission }) {
  return createFakeReminderScheduler(permission);
}
