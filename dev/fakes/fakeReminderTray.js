/** A reminder tray in memory. `dates` lists the delivered reminders, and respond() taps one. */
export function createFakeReminderTray() {
  let listener = null;
  let launchResponse = null;

  const tray = {
    dates: [],

    async dismiss(predicate) {
      tray.dates = tray.dates.filter((date) => !predicate(date));
    },

    /** Without a subscriber, the response waits for one, as it does on a cold start. */
    respond({ date, deliveredAt = `${date}T20:00:00.000Z`, outcome = null }) {
      const response = { date, deliveredAt, id: `${deliveredAt} ${outcome}`, outcome };

      if (listener) {
        listener(response);
      } else {
        launchResponse = response;
      }
    },

    subscribe(nextListener) {
      listener = nextListener;

      if (launchResponse) {
        listener(launchResponse);
        launchResponse = null;
      }

      return () => {
        listener = null;
      };
    },
  };

  return tray;
}
