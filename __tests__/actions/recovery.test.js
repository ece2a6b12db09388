import { findRecoveryBackup, replaceCorruptDatabase } from "../../actions/recovery";
import {
  addInternalBackup,
  corruptDatabase,
  createBackupText,
  readStoredData,
} from "../../test/backups";
import { createCheckIn } from "../../test/builders";
import { createSeededDevice, launchOnDevice } from "../../test/services";

const PAGE_SIZE = 4096;
const CHECK_INS = [createCheckIn({ date: "2027-01-18", tagIds: ["tired"] })];
const BACKUP_TEXT = createBackupText({ checkIns: CHECK_INS });

let device;

beforeEach(async () => {
  device = await createSeededDevice({ checkIns: CHECK_INS });
  await addInternalBackup(device, "2027-01-19", BACKUP_TEXT);
});

test.each([
  ["an overwritten header", (bytes) => bytes.fill(0xff, 0, 16)],
  ["an invalid schema format number", (bytes) => bytes.fill(0x7f, 44, 48)],
  ["an overwritten schema", (bytes) => bytes.fill(0xff, 100, PAGE_SIZE)],
  ["a changed column name", (bytes) => overwriteText(bytes, "updatedAt")],
  ["zeroed table pages", (bytes) => bytes.fill(0, PAGE_SIZE)],
  ["an overwritten JSON value", (bytes) => overwriteText(bytes, '["tired"]')],
  ["only its first two pages", (bytes) => bytes.subarray(0, 2 * PAGE_SIZE)],
  ["zero bytes", (bytes) => bytes.subarray(0, 0)],
])("a database file with %s is recovered from the backup", async (_name, corruptBytes) => {
  await corruptDatabase(device, corruptBytes);
  const services = await launchOnDevice(device);
  expect(services.store.getState().loadStatus).toBe("corrupt");

  await replaceCorruptDatabase(services, await findRecoveryBackup(services));

  expect((await readStoredData(device)).checkIns).toEqual(CHECK_INS);
});

test("a database from a newer version is not corrupt", async () => {
  await device.connection.execAsync("PRAGMA user_version = 999");

  const { store } = await launchOnDevice(device);

  expect(store.getState().loadStatus).toBe("newerSchema");
});

test("a recovery that was interrupted after moving the file is offered again", async () => {
  await corruptDatabase(device);
  await device.databaseFiles.quarantine();

  const { store } = await launchOnDevice(device);

  expect(store.getState().loadStatus).toBe("corrupt");
});

test.each([
  ["an older backup", "2027-01-18", BACKUP_TEXT, "2027-01-19"],
  ["a newer backup", "2027-01-20", BACKUP_TEXT, "2027-01-20"],
  ["a newer, truncated backup", "2027-01-20", BACKUP_TEXT.slice(0, 50), "2027-01-19"],
  ["a backup from a clock that was set ahead", "2030-01-01", BACKUP_TEXT, "2027-01-19"],
])("finds the newest usable backup, given %s", async (_name, date, text, expectedDate) => {
  await addInternalBackup(device, date, text);

  const backup = await findRecoveryBackup(await launchOnDevice(device));

  expect(backup.date).toBe(expectedDate);
});

function overwriteText(bytes, text) {
  const startIndex = bytes.indexOf(text);

  return bytes.fill("x", startIndex, startIndex + text.length);
}
