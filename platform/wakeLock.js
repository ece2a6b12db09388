import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const WAKE_LOCK_TAG = "lovage";

/** Keeps the screen from turning off between acquire and release. */
export const wakeLock = {
  acquire: () => activateKeepAwakeAsync(WAKE_LOCK_TAG),
  release: () => deactivateKeepAwake(WAKE_LOCK_TAG),
};
