import { launchApp } from "../actions/launch";
import { watchReminders } from "../actions/reminderSchedule";
import { createServices } from "../actions/services";
import { seedUserData } from "./database";
import { createFakeDevice } from "./fakeDevice";

/**
 * Returns a fake device that holds an onboarded user's data or, with isFreshInstall, no data.
 * The other options are those of createFakeDevice and seedUserData.
 */
export async function createSeededDevice({ isFreshInstall = false, ...options } = {}) {
  const device = createFakeDevice(options);

  if (!isFreshInstall) {
    await seedUserData(device.connection, options, device.clock.getToday());
    await device.onboardingFlag.write(true);
  }

  return device;
}

/** Returns the real services after a launch on device. A second call simulates a restart. */
export async function launchOnDevice(device) {
  const services = createServices(device);
  await launchApp(services);

  return services;
}

/** Returns launched services. options are those of createSeededDevice. */
export async function createTestServices(options) {
  return launchOnDevice(await createSeededDevice(options));
}

/** Like launchOnDevice, with watchReminders running and its first sync finished. */
export async function launchWithReminders(device) {
  const services = await launchOnDevice(device);
  watchReminders(services);
  await flushPromises();

  return services;
}

/** Waits for the tasks that an action starts without awaiting, such as a reminder sync. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
