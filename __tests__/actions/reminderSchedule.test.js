import { clearCheckIn, saveCheckIn } from "../../actions/checkIns";
import { deleteAllData } from "../../actions/dataDeletion";
import { setReminderEnabled, watchReminders } from "../../actions/reminderSchedule";
import { updateSettings } from "../../actions/settings";
import { failStatements } from "../../test/database";
import {
  createSeededDevice,
  createTestServices,
  flushPromises,
  launchWithReminders,
} from "../../test/services";

const TODAY = "2027-01-21";
const BLOCKED_SETTINGS = { notificationId: null, reminderBlocked: true, reminderEnabled: false };

describe("setReminderEnabled", () => {
  test("schedules 20:00 from today and stores the id", async () => {
    const services = await launchWithSettings({ reminderEnabled: false });

    await setReminderEnabled(services, true);

    expect(await listScheduledItems(services)).toEqual([
      { id: getSettings(services).notificationId, startDate: TODAY, time: "20:00" },
    ]);
  });

  test("cancels the reminder when it is turned off", async () => {
    const services = await launchWithSettings();

    await setReminderEnabled(services, false);

    expect(await listScheduledItems(services)).toEqual([]);
  });

  test("stays off when permission is denied", async () => {
    const services = await launchWithSettings({ reminderEnabled: false });
    services.reminderScheduler.permission = "denied";

    await setReminderEnabled(services, true);

    expect(getSettings(services)).toMatchObject(BLOCKED_SETTINGS);
  });

  test.each(["requestPermission", "schedule"])("stays off when %s rejects", async (methodName) => {
    const services = await launchWithSettings({ reminderEnabled: false });
    jest.spyOn(services.reminderScheduler, methodName).mockRejectedValue(new Error("unavailable"));

    await setReminderEnabled(services, true);
    await flushPromises();

    expect(getSettings(services)).toMatchObject(BLOCKED_SETTINGS);
    expect(services.diagnostics.events).toMatchObject([{ type: "reminder-sync-failed" }]);
  });

  test("clears reminderBlocked once permission is granted", async () => {
    const services = await launchWithSettings(BLOCKED_SETTINGS);

    await setReminderEnabled(services, true);

    expect(getSettings(services)).toMatchObject({ reminderBlocked: false, reminderEnabled: true });
  });
});

describe("watchReminders", () => {
  test("replaces the reminder when the time changes", async () => {
    const services = await launchWithSettings();

    await updateSettings(services, { reminderTime: "07:30" });

    expect(await listScheduledItems(services)).toMatchObject([{ time: "07:30" }]);
  });

  test("cancels the stored id after a restart", async () => {
    const device = await createSeededDevice({ settings: { reminderEnabled: true } });

    await launchWithReminders(device);
    await launchWithReminders(device);

    expect(await listScheduledItems(device)).toHaveLength(1);
  });

  test("restores a missing reminder on return to the foreground", async () => {
    const services = await launchWithSettings();
    services.reminderScheduler.scheduledItems = [];

    services.appLifecycle.emit("active");

    expect(await listScheduledItems(services)).toHaveLength(1);
  });

  test("turns the reminder off after permission is revoked", async () => {
    const services = await launchWithSettings();
    services.reminderScheduler.permission = "denied";

    services.appLifecycle.emit("active");

    expect(await listScheduledItems(services)).toEqual([]);
    expect(getSettings(services)).toMatchObject(BLOCKED_SETTINGS);
  });

  test("schedules nothing before onboarding is done", async () => {
    expect(await listScheduledItems(await launchWithSettings({ onboardingDone: false }))).toEqual(
      []
    );
  });

  test("removes only the logged day's reminder from the tray", async () => {
    const services = await launchWithSettings();
    services.reminderTray.dates = ["2027-01-20", TODAY];

    await saveCheckIn(services, { date: TODAY, outcome: "good" });

    expect(services.reminderTray.dates).toEqual(["2027-01-20"]);
  });

  test("does not sync after it is stopped", async () => {
    const services = await createTestServices();
    const stopWatching = watchReminders(services);
    await flushPromises();

    stopWatching();
    await setReminderEnabled(services, true);
    services.appLifecycle.emit("active");

    expect(await listScheduledItems(services)).toEqual([]);
  });
});

describe("races and failures", () => {
  test("two outcomes tapped within one frame schedule once", async () => {
    const services = await launchWithSettings();
    const schedule = jest.spyOn(services.reminderScheduler, "schedule");

    saveCheckIn(services, { date: TODAY, outcome: "good" });
    saveCheckIn(services, { date: TODAY, outcome: "challenging" });
    await flushPromises();

    expect(schedule.mock.calls).toEqual([["20:00", "2027-01-22"]]);
  });

  test("a save and a clear within one frame leave one reminder from today", async () => {
    const services = await launchWithSettings();

    saveCheckIn(services, { date: TODAY, outcome: "good" });
    clearCheckIn(services, { date: TODAY });

    expect(await listScheduledItems(services)).toMatchObject([{ startDate: TODAY }]);
  });

  test("switching on and then off within one frame leaves the reminder off", async () => {
    const services = await launchWithSettings({ reminderEnabled: false });

    setReminderEnabled(services, true);
    setReminderEnabled(services, false);

    expect(await listScheduledItems(services)).toEqual([]);
  });

  test.each([
    ["disabling", (services) => setReminderEnabled(services, false)],
    ["deleting all data", deleteAllData],
  ])("%s during a sync leaves no reminder", async (_name, action) => {
    const services = await launchWithSettings();
    const pendingSync = await startPendingSync(services);

    await action(services);
    pendingSync.resolve();

    expect(await listScheduledItems(services)).toEqual([]);
    expect(getSettings(services)).toMatchObject({ notificationId: null, reminderEnabled: false });
  });

  test.each(["resolve", "reject"])(
    "a sync that ends with %s after a deletion stores no settings",
    async (methodName) => {
      const services = await launchWithSettings();
      const pendingSync = await startPendingSync(services);

      await deleteAllData(services);
      pendingSync[methodName]();
      await flushPromises();

      expect(await services.connection.getAllAsync("SELECT * FROM settings")).toEqual([]);
    }
  );

  test("a time chosen during a sync is the one scheduled", async () => {
    const services = await launchWithSettings();
    const pendingSync = await startPendingSync(services);

    await updateSettings(services, { reminderTime: "07:30" });
    pendingSync.resolve();

    expect(await listScheduledItems(services)).toMatchObject([{ time: "07:30" }]);
  });

  test("a reminder whose id could not be stored is still cancelled", async () => {
    const services = await launchWithSettings();
    const stopFailing = failStatements(services.connection, /INTO settings/);
    services.appLifecycle.emit("active");
    const [{ id }] = await listScheduledItems(services);
    expect(getSettings(services).notificationId).not.toBe(id);

    stopFailing();
    await setReminderEnabled(services, false);

    expect(await listScheduledItems(services)).toEqual([]);
  });

  test("a failed cancellation is retried on return to the foreground", async () => {
    const services = await launchWithSettings();
    jest
      .spyOn(services.reminderScheduler, "cancel")
      .mockRejectedValueOnce(new Error("unavailable"));
    await setReminderEnabled(services, false);
    await flushPromises();

    services.appLifecycle.emit("active");

    expect(await listScheduledItems(services)).toEqual([]);
  });
});

async function launchWithSettings(settings) {
  return launchWithReminders(
    await createSeededDevice({ settings: { reminderEnabled: true, ...settings } })
  );
}

/** Starts a sync whose schedule() call waits for the returned resolve or reject. */
function startPendingSync({ appLifecycle, reminderScheduler }) {
  const { schedule } = reminderScheduler;

  return new Promise((onPending) => {
    jest.spyOn(reminderScheduler, "schedule").mockImplementationOnce(async (time, startDate) => {
      await new Promise((resolve, reject) => onPending({ reject, resolve }));

      return schedule(time, startDate);
    });
    appLifecycle.emit("active");
  });
}

async function listScheduledItems({ reminderScheduler }) {
  await flushPromises();

  return reminderScheduler.scheduledItems;
}

function getSettings({ store }) {
  return store.getState().settings;
}
