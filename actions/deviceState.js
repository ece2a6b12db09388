import { shallow } from "zustand/vanilla/shallow";
import { syncAchievements } from "./achievements";
import { runBestEffort } from "./failures";

const MINUTE_MS = 60 * 1000;

/**
 * Keeps the store's date, time and locale equal to the device's: at the start of every minute,
 * which covers midnight, and on return to the foreground. Returns a function that stops it.
 */
export function watchDeviceState(services) {
  let timeoutId;

  function refreshAndReschedule() {
    const elapsedMs = services.clock.getNow().getTime() % MINUTE_MS;
    clearTimeout(timeoutId);
    timeoutId = setTimeout(refreshAndReschedule, MINUTE_MS - elapsedMs);
    refreshLocalTime(services);
  }

  const unsubscribe = services.appLifecycle.subscribe((appState) => {
    if (appState === "active") {
      refreshAndReschedule();
      refreshLocale(services);
    }
  });
  refreshAndReschedule();

  return () => {
    clearTimeout(timeoutId);
    unsubscribe();
  };
}

export async function refreshLocalTime(services) {
  const { clock, store } = services;
  const { loadStatus, today: previousToday } = store.getState();
  const { date, time } = clock.getLocalTime();
  store.setState({ currentTime: time, today: date });

  // After westward travel a check-in can be ahead of today. It counts once its date arrives.
  if (date !== previousToday && loadStatus === "ready") {
    await runBestEffort(services, "achievement-sync-failed", () => syncAchievements(services));
  }
}

function refreshLocale({ localization, store }) {
  const locale = localization.getLocale();

  if (!shallow(locale, store.getState().locale)) {
    store.setState({ locale });
  }
}
