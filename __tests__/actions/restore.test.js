import { assert, asyncProperty, constantFrom } from "fast-check";
import { deleteAllData } from "../../actions/dataDeletion";
import { shareBackup } from "../../actions/exports";
import { PORTABLE_SETTINGS } from "../../constants/defaultSettings";
import { PROPERTY_OPTIONS } from "../../test/arbitraries";
import { createBackupText, readStoredData, restoreBackup } from "../../test/backups";
import {
  createCheckIn,
  createCheckIns,
  createConsecutiveCheckIns,
  createTag,
} from "../../test/builders";
import {
  failStatements,
  readOutcomesByDate,
  readTagIdsByDate,
  recordStatements,
} from "../../test/database";
import { createTestServices } from "../../test/services";
import { userDataArbitrary } from "../../test/userDataArbitrary";
import { SettingsSchema } from "../../utils/import/backupSchema";

const TEN_YEAR_BACKUP = createBackupText({
  checkIns: createConsecutiveCheckIns(3650, "2027-01-20"),
});

test("export, delete and restore gives back the same data", async () => {
  await assert(
    asyncProperty(userDataArbitrary, async (userData) => {
      const services = await createTestServices(userData);
      await shareBackup(services);
      const [{ text }] = services.sharing.files;
      const expectedData = {
        ...(await readStoredData(services)),
        lastImport: undefined,
      };

      await deleteAllData(services);
      await restoreBackup(services, text);

      expect({
        ...(await readStoredData(services)),
        lastImport: undefined,
      }).toEqual(expectedData);
      expect(services.store.getState()).toMatchObject(await readStoredData(services));
    }),
    PROPERTY_OPTIONS
  );
});

test("restoring twice changes nothing", async () => {
  await assert(
    asyncProperty(
      userDataArbitrary,
      userDataArbitrary,
      constantFrom("local", "imported"),
      async (localData, fileData, conflictChoice) => {
        const services = await createTestServices(localData);
        await restoreBackup(services, createBackupText(fileData), { conflictChoice });
        const expectedData = await readStoredData(services);

        await restoreBackup(services, createBackupText(fileData), {
          conflictChoice,
          fileName: "copy.json",
        });

        expect(await readStoredData(services)).toEqual(expectedData);
      }
    ),
    PROPERTY_OPTIONS
  );
});

describe("merging", () => {
  test.each([
    [undefined, "good"],
    ["imported", "challenging"],
  ])(
    "with conflictChoice %p, a day that differs is %s",
    async (conflictChoice, expectedOutcome) => {
      const services = await createTestServices({
        checkIns: createCheckIns({ "2027-01-01": "good", "2027-01-02": "good" }),
      });
      const checkIns = createCheckIns({ "2027-01-02": "challenging", "2027-01-03": "good" });

      await restoreBackup(services, createBackupText({ checkIns }), { conflictChoice });

      expect(await readOutcomesByDate(services.connection)).toEqual({
        "2027-01-01": "good",
        "2027-01-02": expectedOutcome,
        "2027-01-03": "good",
      });
    }
  );

  test("the file's version of a day erases neither its note nor its tags", async () => {
    const fields = { date: "2027-01-02", note: "Long walk", tagIds: ["tired"] };
    const services = await createTestServices({ checkIns: [createCheckIn(fields)] });
    const checkIns = createCheckIns({ "2027-01-02": "challenging" });

    await restoreBackup(services, createBackupText({ checkIns }), { conflictChoice: "imported" });

    expect((await readStoredData(services)).checkIns).toMatchObject([
      { ...fields, outcome: "challenging" },
    ]);
  });

  test("a tag with the name of a local tag becomes that tag", async () => {
    const services = await createTestServices({ tags: [createTag({ id: "local", name: "Gym" })] });

    await restoreBackup(
      services,
      createBackupText({
        checkIns: [createCheckIn({ date: "2027-01-02", tagIds: ["imported"] })],
        tags: [createTag({ id: "imported", name: "GYM" })],
      })
    );

    expect(await readTagIdsByDate(services.connection)).toEqual({ "2027-01-02": ["local"] });
  });
});

describe("the transaction", () => {
  test.each([
    /INTO check_ins/,
    /INTO earned_badges/,
    /INTO settings/,
    /INTO last_import/,
    /COMMIT/,
  ])("changes nothing when %p fails", async (pattern) => {
    const services = await createTestServices();
    const expectedData = await readStoredData(services);
    failStatements(services.connection, pattern);

    await expect(restoreBackup(services, TEN_YEAR_BACKUP)).rejects.toThrow("disk is full");

    expect(await readStoredData(services)).toEqual(expectedData);
    expect(services.store.getState()).toMatchObject(expectedData);
  });

  test("batches its inserts", async () => {
    const services = await createTestServices();
    const statements = recordStatements(services.connection);

    await restoreBackup(services, TEN_YEAR_BACKUP);

    expect(statements.length).toBeLessThan(30);
  });

  test("reports partial progress, and ends at 1", async () => {
    const onProgress = jest.fn();

    await restoreBackup(await createTestServices(), TEN_YEAR_BACKUP, { onProgress });

    expect(onProgress.mock.calls[0][0]).toBeLessThan(1);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });
});

describe("settings", () => {
  test("the backup schema has exactly the portable settings", () => {
    const schemaNames = Object.keys(SettingsSchema.shape);

    expect(schemaNames.sort()).toEqual(Object.keys(PORTABLE_SETTINGS).sort());
  });

  test("are not restored after onboarding", async () => {
    const services = await createTestServices();
    const { settings: expectedSettings } = await readStoredData(services);

    expect(
      await restoreSettings(services, {
        appLockEnabled: true,
        reminderEnabled: true,
        weightUnit: "lb",
      })
    ).toEqual(expectedSettings);
  });

  test("a file cannot set the backup directory", async () => {
    const services = await createTestServices({ isFreshInstall: true });

    expect(
      await restoreSettings(services, { backupDirectoryUri: "content://other" })
    ).toMatchObject({ backupDirectoryUri: null });
  });

  test.each([
    ["granted", true],
    ["denied", false],
  ])(
    "with permission %s, reminderEnabled is %p",
    async (notificationPermission, reminderEnabled) => {
      const services = await createTestServices({ isFreshInstall: true, notificationPermission });

      expect(await restoreSettings(services, { reminderEnabled: true })).toMatchObject({
        reminderEnabled,
      });
    }
  );

  test.each([
    ["granted", true],
    ["denied", false],
    ["unavailable", false],
  ])("with authentication %s, appLockEnabled is %p", async (result, appLockEnabled) => {
    const services = await createTestServices({ isFreshInstall: true });
    services.authentication.authenticate.mockResolvedValue(result);

    expect(await restoreSettings(services, { appLockEnabled: true })).toMatchObject({
      appLockEnabled,
    });
  });
});

async function restoreSettings(services, settings) {
  await restoreBackup(services, createBackupText({ settings }));

  return (await readStoredData(services)).settings;
}
