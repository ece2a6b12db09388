import { writeDailyBackup } from "../../actions/backups";
import { saveCheckIn } from "../../actions/checkIns";
import { deleteAllData } from "../../actions/dataDeletion";
import { finishOnboarding } from "../../actions/onboarding";
import { isReplayedResponse } from "../../actions/reminderResponses";
import { updateSettings } from "../../actions/settings";
import { addInternalBackup, createBackupText, listFileNames } from "../../test/backups";
import { createSeededDevice, flushPromises, launchOnDevice } from "../../test/services";

let device;
let services;

beforeEach(async () => {
  device = await createSeededDevice();
  services = await launchOnDevice(device);
  await addInternalBackup(device, "2027-01-20", createBackupText());
});

describe("backups that could not be deleted", () => {
  beforeEach(async () => {
    jest
      .spyOn(device.backupStorage.internalDirectory, "deleteAllFiles")
      .mockRejectedValueOnce(new Error("file is busy"));
    await deleteAllData(services);
  });

  test("are deleted at the next launch", async () => {
    expect(listBackupNames()).toHaveLength(1);

    await launchOnDevice(device);

    expect(listBackupNames()).toEqual([]);
  });

  test("are replaced by a backup of the data entered since", async () => {
    await backUpNewData();

    await writeDailyBackup(await launchOnDevice(device));

    expect(listBackupNames()).toEqual(["lovage-2027-01-21.json"]);
  });
});

test("damaged databases are retried until they are deleted, and no longer", async () => {
  device.databaseFiles.deleteQuarantined.mockRejectedValueOnce(new Error("file is busy"));
  await deleteAllData(services);

  await launchOnDevice(device);
  await launchOnDevice(device);

  expect(device.databaseFiles.deleteQuarantined).toHaveBeenCalledTimes(2);
});

test("a retry for shared files keeps the backups written since", async () => {
  device.sharing.deleteSharedFiles.mockRejectedValue(new Error("file is busy"));
  await deleteAllData(services);
  await backUpNewData();

  await launchOnDevice(device);

  expect(listBackupNames()).toEqual(["lovage-2027-01-21.json"]);
});

test("a deletion interrupted after its commit is finished at launch, not recovered", async () => {
  device.onboardingFlag.write.mockReturnValueOnce(new Promise(() => {}));
  deleteAllData(services);
  await flushPromises();

  const { store } = await launchOnDevice(device);

  expect(store.getState().loadStatus).toBe("ready");
  expect(listBackupNames()).toEqual([]);
});

test.each([
  ["2027-01-21", false, true],
  ["2027-01-21", true, false],
  ["2027-01-22", false, false],
])(
  "after a deletion on 01-21, a response for %s with reminderEnabled %p is a replay: %p",
  async (date, reminderEnabled, expectedValue) => {
    await deleteAllData(services);
    await updateSettings(services, { reminderEnabled });

    expect(
      isReplayedResponse(services, { date, deliveredAt: `${date}T20:00:00.000Z`, id: "response-1" })
    ).toBe(expectedValue);
  }
);

function listBackupNames() {
  return listFileNames(device.backupStorage.internalDirectory);
}

async function backUpNewData() {
  await finishOnboarding(services);
  await saveCheckIn(services, { date: "2027-01-21", outcome: "good" });
  await writeDailyBackup(services);
}
