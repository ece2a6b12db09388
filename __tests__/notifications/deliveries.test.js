// The real actions with the real scheduler. It is 2027-01-21 at 18:00, and the reminder is at 20:00.

import { clearCheckIn, saveCheckIn } from "../../actions/checkIns";
import { deleteAllData } from "../../actions/dataDeletion";
import { createReminderScheduler } from "../../notifications/reminderScheduler";
import { createCheckIns } from "../../test/builders";
import { failStatements } from "../../test/database";
import {
  listDeliveries,
  listRequests,
  resetSystemState,
  systemState,
} from "../../test/expoNotificationsMock";
import { createSeededDevice, flushPromises, launchWithReminders } from "../../test/services";

jest.mock("expo-notifications", () => require("../../test/expoNotificationsMock"));

const TODAY_AND_TOMORROW = ["2027-01-21 20:00", "2027-01-22 20:00"];
const TOMORROW_ONLY = ["2027-01-22 20:00"];

beforeEach(() => {
  resetSystemState();
  systemState.isGranted = true;
});

test("a challenging day gives no reminder today and one tomorrow", async () => {
  const services = await launchWithReminders(await createDevice());

  await saveCheckIn(services, { date: "2027-01-21", outcome: "challenging" });

  expect(await listNextDeliveries(services)).toEqual(TOMORROW_ONLY);
});

test("reopening the app at 19:00 keeps a logged today skipped", async () => {
  const device = await createDevice(createCheckIns({ "2027-01-21": "challenging" }));
  await launchWithReminders(device);

  device.clock.setNow("2027-01-21T19:00Z");
  await launchWithReminders(device);

  expect(await listNextDeliveries(device)).toEqual(TOMORROW_ONLY);
});

test("editing yesterday keeps today's reminder", async () => {
  const services = await launchWithReminders(await createDevice());

  await saveCheckIn(services, { date: "2027-01-20", outcome: "good" });

  expect(await listNextDeliveries(services)).toEqual(TODAY_AND_TOMORROW);
});

test("clearing today restores its reminder", async () => {
  const services = await launchWithReminders(
    await createDevice(createCheckIns({ "2027-01-21": "good" }))
  );

  await clearCheckIn(services, { date: "2027-01-21" });

  expect(await listNextDeliveries(services)).toEqual(TODAY_AND_TOMORROW);
});

test("a restart after a failed notificationId write does not double the reminder", async () => {
  const device = await createDevice();
  const stopFailing = failStatements(device.connection, /INTO settings/);
  await launchWithReminders(device);

  stopFailing();
  await launchWithReminders(device);

  expect(await listNextDeliveries(device)).toEqual(TODAY_AND_TOMORROW);
});

test("deleting all data cancels every trigger", async () => {
  const services = await launchWithReminders(
    await createDevice(createCheckIns({ "2027-01-21": "good" }))
  );

  await deleteAllData(services);
  await flushPromises();

  expect(listRequests()).toEqual([]);
});

async function createDevice(checkIns = []) {
  const device = await createSeededDevice({
    checkIns,
    now: "2027-01-21T18:00Z",
    settings: { reminderEnabled: true },
  });

  return { ...device, reminderScheduler: createReminderScheduler(device.clock) };
}

async function listNextDeliveries({ clock }) {
  await flushPromises();

  return listDeliveries(clock, "2027-01-22");
}
