const LOCK_NAME = "lovage-database";

// After a reload, the previous page can hold the lock for a few more milliseconds.
const WAIT_NOTICE_DELAY_MS = 500;

/**
 * Resolves when no other tab runs the preview, and calls onWait if one does. expo-sqlite takes
 * exclusive handles on its browser storage, even for an in-memory database.
 */
export function acquireDatabaseLock({ onWait }) {
  if (!window.isSecureContext) {
    throw new Error("SQLite needs a secure context in a browser. Open the preview on localhost.");
  }

  const timeoutId = setTimeout(onWait, WAIT_NOTICE_DELAY_MS);

  return new Promise((resolve) => {
    navigator.locks.request(LOCK_NAME, () => {
      clearTimeout(timeoutId);
      resolve();

      // The lock is held while this promise is pending, which is until the page unloads.
      return new Promise(() => {});
    });
  });
}
