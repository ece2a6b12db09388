import { createFakeReminderTray } from "../fakes/fakeReminderTray";

/** `?answer=2027-01-20,good` launches the app as if from that button of that date's reminder. */
export function createStandIn({ answer }) {
  const tray = createFakeReminderTray();

  if (answer) {
    const [date, outcome] = answer.split(",");
    tray.respond({ date, outcome });
  }

  return tray;
}
