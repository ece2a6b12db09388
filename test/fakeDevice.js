import { randomUUID } from "node:crypto";
import { createFakeBackupStorage } from "../dev/fakes/fakeBackupStorage";
import { createFakeReminderScheduler } from "../dev/fakes/fakeReminderScheduler";
import { createFakeReminderTray } from "../dev/fakes/fakeReminderTray";
import { createClock } from "../platform/clock";
import { createEmptyConnection } from "./database";
import FakeDateTimePicker from "./FakeDateTimePicker";
import { createFakeDiagnostics } from "./fakeDiagnostics";

/** Unless a test sets `now`, it runs on Thursday 2027-01-21 at 20:00. */
const DEFAULT_NOW = "2027-01-21T20:00Z";
const DEFAULT_LOCALE = {
  firstWeekday: 0,
  languageTag: "en-US",
  regionCode: "US",
  uses24HourClock: false,
};

/**
 * Returns the deviceServices of a phone with an empty database, which `connection` exposes.
 * now is an ISO instant with a UTC offset, and locale overrides fields of the en-US locale.
 */
export function createFakeDevice({
  locale,
  notificationPermission,
  now = DEFAULT_NOW,
  timeZone = "UTC",
} = {}) {
  const connection = createEmptyConnection();

  return {
    appearance: { setMode: jest.fn(), setWindowBackground: jest.fn(async () => {}) },
    appLifecycle: createFakeLifecycle(),
    authentication: { authenticate: jest.fn(async () => "granted") },
    backupStorage: createFakeBackupStorage(),
    clock: createSettableClock(now, timeZone),
    connection,
    createId: randomUUID,
    databaseFiles: {
      deleteQuarantined: jest.fn(async () => {}),
      quarantine: jest.fn(async () => {}),
    },
    DateTimePicker: FakeDateTimePicker,
    diagnostics: createFakeDiagnostics(),
    filePicker: { pickFile: jest.fn(async () => null) },
    haptics: { play: jest.fn(async () => {}) },
    links: { openSystemSettings: jest.fn(async () => {}), openUrl: jest.fn(async () => {}) },
    localization: { getLocale: jest.fn(() => ({ ...DEFAULT_LOCALE, ...locale })) },
    onboardingFlag: createFakeOnboardingFlag(),
    openConnection: jest.fn(async () => connection),
    reminderScheduler: createFakeReminderScheduler(notificationPermission),
    reminderTray: createFakeReminderTray(),
    screenPrivacy: { setEnabled: jest.fn(async () => {}) },
    sharing: createFakeSharing(),
    splashScreen: { hide: jest.fn(), preventAutoHide: jest.fn() },
    wakeLock: { acquire: jest.fn(async () => {}), release: jest.fn(async () => {}) },
  };
}

/** The real clock. It advances with Jest's fake timers; setNow moves it without firing any. */
function createSettableClock(initialNow, initialTimeZone) {
  let offsetMs = Date.parse(initialNow) - Date.now();
  let timeZone = initialTimeZone;

  return {
    ...createClock({ getNow: () => new Date(Date.now() + offsetMs), getTimeZone: () => timeZone }),
    setNow(now) {
      offsetMs = Date.parse(now) - Date.now();
    },
    setTimeZone(nextTimeZone) {
      timeZone = nextTimeZone;
    },
  };
}

function createFakeLifecycle() {
  const listeners = new Set();

  return {
    emit(appState) {
      [...listeners].forEach((listener) => listener(appState));
    },
    subscribe(listener) {
      listeners.add(listener);

      return () => listeners.delete(listener);
    },
  };
}

function createFakeOnboardingFlag() {
  let storedValue = false;

  return {
    read: jest.fn(async () => storedValue),
    write: jest.fn(async (isDone) => {
      storedValue = isDone;
    }),
  };
}

/** `files` lists the shared files that are still in the cache. */
function createFakeSharing() {
  const sharing = {
    deleteSharedFiles: jest.fn(async () => {
      sharing.files = [];
    }),
    files: [],
    sharePdf: jest.fn(async () => {}),
    shareText: jest.fn(async (file) => {
      sharing.files.push(file);
    }),
  };

  return sharing;
}
