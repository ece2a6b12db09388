import { finishOnboarding } from "../../actions/onboarding";
import { readSettings } from "../../storage/settingsTable";
import { failStatements } from "../../test/database";
import { createSeededDevice, createTestServices, launchOnDevice } from "../../test/services";

describe("finishOnboarding", () => {
  let services;

  beforeEach(async () => {
    services = await createTestServices({ isFreshInstall: true });
  });

  test("stores onboardingDone and the first launch date", async () => {
    await finishOnboarding(services);

    expect(await readSettings(services.connection)).toMatchObject({
      firstLaunchDate: "2027-01-21",
      onboardingDone: true,
    });
  });

  test("sets the flag", async () => {
    await finishOnboarding(services);

    expect(await services.onboardingFlag.read()).toBe(true);
  });

  test("leaves the flag unset when the save fails", async () => {
    failStatements(services.connection, /INTO settings/);

    await expect(finishOnboarding(services)).rejects.toThrow("disk is full");

    expect(await services.onboardingFlag.read()).toBe(false);
  });

  test("succeeds when the flag cannot be written", async () => {
    services.onboardingFlag.write.mockRejectedValue(new Error("write failed"));

    await finishOnboarding(services);

    expect(services.store.getState().settings.onboardingDone).toBe(true);
  });
});

describe("the flag at launch", () => {
  test("is read before the database opens", async () => {
    const { onboardingFlag, openConnection } = await createTestServices();

    expect(onboardingFlag.read.mock.invocationCallOrder[0]).toBeLessThan(
      openConnection.mock.invocationCallOrder[0]
    );
  });

  test.each([true, false])("is rewritten to match a stored value of %p", async (onboardingDone) => {
    const device = await createSeededDevice({ settings: { onboardingDone } });
    await device.onboardingFlag.write(!onboardingDone);

    const { store } = await launchOnDevice(device);

    expect(store.getState().settings.onboardingDone).toBe(onboardingDone);
    expect(await device.onboardingFlag.read()).toBe(onboardingDone);
  });

  test("does not fail the launch when it cannot be read", async () => {
    const device = await createSeededDevice();
    device.onboardingFlag.read.mockRejectedValue(new Error("read failed"));

    const { store } = await launchOnDevice(device);

    expect(store.getState().loadStatus).toBe("ready");
  });
});
