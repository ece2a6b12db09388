import { runBestEffort } from "./failures";
import { updateSettings } from "./settings";

const LOCK_TIMEOUT_MS = 60 * 1000;

// lockStatus is "unlocked", "locked", or "suspended" while the app is in the background and it is
// not yet known whether it returns within LOCK_TIMEOUT_MS.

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
  let suspendedAtMs = 0;

  return appLifecycle.subscribe((appState) => {
    const { lockStatus, settings } = store.getState();
    const nowMs = clock.getNow().getTime();

    if (appState === "background" && lockStatus === "unlocked" && settings.appLockEnabled) {
      suspendedAtMs = nowMs;
      store.setState({ lockStatus: "suspended" });
    } else if (appState === "active" && lockStatus === "suspended") {
      // A clock that was set back counts as a timeout.
      const hasTimedOut = nowMs < suspendedAtMs || nowMs - suspendedAtMs >= LOCK_TIMEOUT_MS;
      store.setState({
        lockStatus: hasTimedOut && settings.appLockEnabled ? "locked" : "unlocked",
      });
    }
  });
}
