import { runBestEffort } from "./failures";
import { updateSettings } from "./settings";

const LOCK_TIMEOUT_MS = 60 * 1000;

// lockStatus is "unlocked", "locked", or "suspended": covered while the app is not active, because
// iOS's app switcher blur misses sheets. Only time in the background counts towards a lock.

/**
 * Resolves to "granted", "denied" or "unavailable". Callers that guard data accept "unavailable",
 * so that a phone without a screen lock, or with a broken prompt, cannot lock its owner out.
 */
export async function authenticateOwner(services) {
  const result = await runBestEffort(
    services,
    "authentication-failed",
    services.authentication.authenticate
  );

  return result ?? "unavailable";
}

/** Resolves to the result of authenticateOwner. Turning the lock on needs "granted". */
export async function setAppLockEnabled(services, appLockEnabled) {
  const result = await authenticateOwner(services);

  if (appLockEnabled ? result === "granted" : result !== "denied") {
    await updateSettings(services, { appLockEnabled });
  }

  return result;
}

export async function unlockApp(services) {
  if ((await authenticateOwner(services)) !== "denied") {
    services.store.setState({ lockStatus: "unlocked" });
  }
}

export function waitUntilUnlocked({ store }) {
  return new Promise((resolve) => {
    function resolveIfUnlocked() {
      if (store.getState().lockStatus === "unlocked") {
        unsubscribe();
        resolve();
      }
    }

    const unsubscribe = store.subscribe(resolveIfUnlocked);
    resolveIfUnlocked();
  });
}

/** Locks the app after LOCK_TIMEOUT_MS in the background. Returns a function that stops it. */
export function watchAppLock({ appLifecycle, clock, store }) {
  let backgroundedAtMs = null;

  return appLifecycle.subscribe((appState) => {
    const { lockStatus, settings } = store.getState();
    const nowMs = clock.getNow().getTime();
    const elapsedMs = nowMs - (backgroundedAtMs ?? nowMs);

    if (appState !== "inactive") {
      backgroundedAtMs = appState === "background" ? (backgroundedAtMs ?? nowMs) : null;
    }

    if (appState !== "active" && lockStatus === "unlocked" && settings.appLockEnabled) {
      store.setState({ lockStatus: "suspended" });
    } else if (appState === "active" && lockStatus === "suspended") {
      // A clock that was set back counts as a timeout.
      const hasTimedOut = elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS;
      store.setState({
        lockStatus: hasTimedOut && settings.appLockEnabled ? "locked" : "unlocked",
      });
    }
  });
}
