import { chooseBackupDirectory, watchBackupRecords, writeDailyBackup } from "../../actions/backups";
import { saveCheckIn } from "../../actions/checkIns";
import { refreshLocalTime } from "../../actions/deviceState";
import { listFileNames } from "../../test/backups";
import { createCheckIns, createWeightEntries } from "../../test/builders";
import { createTestServices, flushPromises } from "../../test/services";
import { listDates } from "../../utils/localDates";

const CHECK_INS = createCheckIns({ "2027-01-20": "good" });

test.each([
  ["no data", {}, []],
  ["a check-in", { checkIns: CHECK_INS }, ["lovage-2027-01-21.json"]],
  [
    "only a weight",
    { weightEntries: createWeightEntries({ "2027-01-20": 70 }) },
    ["lovage-2027-01-21.json"],
  ],
])("writes a backup unless there is no data: %s", async (_name, userData, expectedNames) => {
  const services = await createTestServices(userData);

  await writeDailyBackup(services);

  expect(listFileNames(services.backupStorage.internalDirectory)).toEqual(expectedNames);
});

describe("with data", () => {
  let services;
  let internalDirectory;
  let pickedDirectory;

  beforeEach(async () => {
    services = await createTestServices({
      checkIns: CHECK_INS,
      settings: { installationId: "copied" },
    });
    ({ internalDirectory, pickedDirectory } = services.backupStorage);
  });

  test("writes once a day", async () => {
    await writeDailyBackup(services);
    await saveCheckIn(services, { date: "2027-01-21", outcome: "good" });

    await writeDailyBackup(services);

    expect(
      JSON.parse(internalDirectory.textsByName.get("lovage-2027-01-21.json")).checkIns
    ).toEqual(CHECK_INS);
  });

  test("does not write in the background when no record has changed since the last write", async () => {
    watchBackupRecords(services);
    await saveCheckIn(services, { date: "2027-01-21", outcome: "good" });
    await enterBackground(services);
    jest.spyOn(internalDirectory, "writeFile");

    await enterBackground(services);

    expect(internalDirectory.writeFile).not.toHaveBeenCalled();
  });

  test("keeps the last seven", async () => {
    await writeBackupsUntil(services, "2027-01-30");

    expect(listFileNames(internalDirectory)).toEqual(
      listDates("2027-01-24", "2027-01-30").map((date) => `lovage-${date}.json`)
    );
  });

  test("prunes nothing when the write fails", async () => {
    await writeBackupsUntil(services, "2027-01-27");
    const expectedNames = listFileNames(internalDirectory);
    jest.spyOn(internalDirectory, "writeFile").mockRejectedValue(new Error("disk is full"));

    await writeBackupsUntil(services, "2027-01-30");

    expect(listFileNames(internalDirectory)).toEqual(expectedNames);
  });

  test("retries a failed write on the same day", async () => {
    jest.spyOn(internalDirectory, "writeFile").mockRejectedValueOnce(new Error("disk is full"));
    await writeDailyBackup(services);

    await writeDailyBackup(services);

    expect(listFileNames(internalDirectory)).toHaveLength(1);
    expect(services.store.getState().settings.backupFailure).toBeNull();
  });

  test("keeps seven in a chosen directory", async () => {
    await chooseBackupDirectory(services);

    await writeBackupsUntil(services, "2027-01-30");

    expect(listFileNames(pickedDirectory)).toHaveLength(7);
  });

  test.each([
    ["an export", "lovage-2027-01-21.json"],
    ["the backup of another installation", "lovage-2027-01-21-other.json"],
    ["the backup of the phone that this database was copied from", "lovage-2027-01-21-copied.json"],
  ])("neither overwrites nor prunes %s in a chosen directory", async (_name, fileName) => {
    await pickedDirectory.writeFile(fileName, "original");
    await chooseBackupDirectory(services);

    await writeBackupsUntil(services, "2027-01-30");

    expect(pickedDirectory.textsByName.get(fileName)).toBe("original");
  });
});

async function writeBackupsUntil(services, endDate) {
  for (const date of listDates(services.clock.getToday(), endDate)) {
    services.clock.setNow(`${date}T20:00Z`);
    await refreshLocalTime(services);
    await writeDailyBackup(services);
  }
}

async function enterBackground({ appLifecycle }) {
  appLifecycle.emit("background");
  await flushPromises();
}
