import { launchApp } from "../../actions/launch";
import { createConsecutiveCheckIns } from "../../test/builders";
import { failStatements } from "../../test/database";
import { createSeededDevice, createTestServices, launchOnDevice } from "../../test/services";

const CHECK_INS = createConsecutiveCheckIns(3, "2027-01-20");

test("a fresh install starts with the default settings", async () => {
  const { store } = await createTestServices({ isFreshInstall: true });

  expect(store.getState().settings).toMatchObject({
    appearance: "system",
    diagnosticsEnabled: true,
    firstLaunchDate: "2027-01-21",
    onboardingDone: false,
    reminderEnabled: false,
    reminderTime: "20:00",
    weightEnabled: false,
  });
});

test.each([/FROM check_ins/, /FROM earned_badges/, /FROM settings/])(
  "a failed read %p fails the launch and leaves the bytes unchanged",
  async (pattern) => {
    const device = await createSeededDevice({ checkIns: CHECK_INS });
    const originalBytes = await device.connection.serializeAsync();
    failStatements(device.connection, pattern);

    const { store } = await launchOnDevice(device);

    expect(store.getState().loadStatus).toBe("failed");
    expect(await device.connection.serializeAsync()).toEqual(originalBytes);
  }
);

test("a failed migration is recorded", async () => {
  const device = await createSeededDevice({ isFreshInstall: true });
  failStatements(device.connection, /CREATE TABLE/);

  await launchOnDevice(device);

  expect(device.diagnostics.events).toMatchObject([{ type: "load-failed" }]);
});

test("a second launch loads the data after a failed open", async () => {
  const device = await createSeededDevice({ checkIns: CHECK_INS });
  device.openConnection.mockRejectedValueOnce(new Error("unable to open database file"));
  const services = await launchOnDevice(device);

  await launchApp(services);

  expect(services.store.getState()).toMatchObject({ checkIns: CHECK_INS, loadStatus: "ready" });
});

test("the history loads when the database is readable but not writable", async () => {
  const device = await createSeededDevice({ checkIns: CHECK_INS });
  failStatements(device.connection, /INSERT/);

  const { store } = await launchOnDevice(device);

  expect(store.getState()).toMatchObject({ checkIns: CHECK_INS, loadStatus: "ready" });
});
