import { readdirSync } from "node:fs";
import { join } from "node:path";
import { launchApp, loadUserData } from "../../actions/launch";
import { findRecoveryBackup, replaceCorruptDatabase } from "../../actions/recovery";
import { createServices } from "../../actions/services";
import { addInternalBackup, readStoredData } from "../../test/backups";
import { failStatementAt, readRowsByTable, recordStatements } from "../../test/database";
import { createFakeDevice } from "../../test/fakeDevice";
import { readFixture } from "../../test/readFixture";
import { createTestServices, flushPromises, launchOnDevice } from "../../test/services";
import { BEST_EFFORT_CASES, DEFAULT_OPTIONS, SAVE_CASES } from "../../test/writingActions";

const ACTIONS_DIRECTORY = join(__dirname, "../../actions");

/** Exports of actions/ that store no user data, or only inside the transaction of another. */
const NON_WRITING_NAMES = [
  "authenticateOwner",
  "callPhoneNumber",
  "clearImportFile",
  "commitTransaction",
  "convertImportTable",
  "createServices",
  "describeImportFailure",
  "dismissReminders",
  "findRecoveryBackup",
  "isReplayedResponse",
  "listInternalBackups",
  "openSystemSettings",
  "pickImportFile",
  "playHaptic",
  "readImportFile",
  "readOnboardingFlag",
  "recordFailure",
  "runBestEffort",
  "setImportFile",
  "shareCheckInsCsv",
  "shareReport",
  "shareWeightsCsv",
  "unlockApp",
  "waitUntilUnlocked",
  "watchAppLock",
  "watchBackupRecords", // Runs the same transaction as writeDailyBackup.
  "writeAchievements",
  "writeOnboardingFlag",
];

test("every action is either failed here or listed as not writing", () => {
  const exportedNames = readdirSync(ACTIONS_DIRECTORY).flatMap((fileName) =>
    Object.keys(jest.requireActual(join(ACTIONS_DIRECTORY, fileName)))
  );
  const testedNames = [...SAVE_CASES, ...BEST_EFFORT_CASES]
    .map(({ action }) => action)
    .concat(launchApp, loadUserData, replaceCorruptDatabase)
    .map(({ name }) => name);

  expect(new Set([...testedNames, ...NON_WRITING_NAMES].sort())).toEqual(
    new Set(exportedNames.sort())
  );
});

describe.each([
  ...SAVE_CASES.map((testCase) => [testCase.action.name, "rejected", testCase]),
  ...BEST_EFFORT_CASES.map((testCase) => [testCase.action.name, "fulfilled", testCase]),
])("%s", (_name, expectedStatus, { action, input, options = DEFAULT_OPTIONS, prepare }) => {
  async function prepareServices() {
    const services = await createTestServices(options);
    await prepare?.(services);

    return services;
  }

  async function runAction(services) {
    const [{ status }] = await Promise.allSettled([action(services, input)]);
    await flushPromises();

    return status;
  }

  test(`is ${expectedStatus} and changes nothing when a statement of its transaction fails`, async () => {
    const statements = await listStatements(await prepareServices(), runAction);
    expect(statements).toContain("COMMIT");

    for (const [index, sql] of statements.slice(0, statements.indexOf("COMMIT") + 1).entries()) {
      const services = await prepareServices();
      const expectedData = await readAllData(services);
      failStatementAt(services.connection, index);

      const status = await runAction(services);

      expect({ ...(await readAllData(services)), sql, status }).toEqual({
        ...expectedData,
        sql,
        status: expectedStatus,
      });
    }
  });

  test("keeps the store equal to the database, and rejects only before its commit", async () => {
    const statements = await listStatements(await prepareServices(), runAction);

    for (const [index, sql] of statements.entries()) {
      const services = await prepareServices();
      failStatementAt(services.connection, index);

      const status = await runAction(services);

      expect({ ...services.store.getState(), sql, status }).toMatchObject({
        ...(await readStoredData(services)),
        sql,
        status: index > statements.indexOf("COMMIT") ? "fulfilled" : expectedStatus,
      });
    }
  });
});

test.each([
  ["a launch that migrates", prepareOldDatabase, launchApp],
  ["a recovery", prepareMissingDatabase, recoverFromBackup],
])("%s is completed by a retry, whichever statement failed", async (_name, prepare, runAction) => {
  const expectedServices = await prepare();
  const statements = await listStatements(expectedServices, runAction);
  const { checkIns, earnedBadges, tags, weightEntries } = await readStoredData(expectedServices);
  const expectedRecords = { checkIns, earnedBadges, tags, weightEntries };
  expect(checkIns).toHaveLength(2);

  for (const index of statements.keys()) {
    const services = await prepare();
    failStatementAt(services.connection, index);
    await Promise.allSettled([runAction(services)]);

    await runAction(services);

    expect(services.store.getState()).toMatchObject({ ...expectedRecords, loadStatus: "ready" });
    expect(await readStoredData(services)).toMatchObject(expectedRecords);
  }
});

async function listStatements(services, runAction) {
  const statements = recordStatements(services.connection);
  await runAction(services);

  return [...statements];
}

async function readAllData({ connection, store }) {
  const { currentTime, today, ...state } = store.getState();

  return { rowsByTable: await readRowsByTable(connection), state: structuredClone(state) };
}

async function prepareOldDatabase() {
  const device = createFakeDevice();
  await device.connection.execAsync(readFixture("schema-version-1.sql"));

  return createServices(device);
}

async function prepareMissingDatabase() {
  const device = createFakeDevice();
  await device.onboardingFlag.write(true);
  await addInternalBackup(device, "2027-01-20", readFixture("export-version-1.json"));

  return launchOnDevice(device);
}

async function recoverFromBackup(services) {
  await replaceCorruptDatabase(services, await findRecoveryBackup(services));
}
