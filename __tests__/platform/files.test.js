// Runs on the in-memory native module that expo-file-system publishes for Jest.

import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { backupStorage } from "../../platform/backupStorage";
import { filePicker } from "../../platform/filePicker";
import { databaseFiles } from "../../platform/sqlite";
import { getTemporaryDirectory } from "../../platform/temporaryDirectory";

jest.mock("expo-sqlite", () => ({}));

afterEach(() => jest.restoreAllMocks());

describe("backupStorage", () => {
  const { internalDirectory } = backupStorage;

  beforeEach(async () => {
    await internalDirectory.deleteAllFiles();
    await internalDirectory.writeFile("first.json", "[1]");
    await internalDirectory.writeFile("second.json", "[2]");
  });

  test("writeFile replaces a file with the same name", async () => {
    await internalDirectory.writeFile("first.json", "[]");

    expect(await readTextsByName(internalDirectory)).toEqual({
      "first.json": "[]",
      "second.json": "[2]",
    });
  });

  test("a failed write keeps the file with the same name", async () => {
    jest.spyOn(File.prototype, "write").mockImplementationOnce(throwDiskError);

    await expect(internalDirectory.writeFile("first.json", "[]")).rejects.toThrow("disk is full");

    expect(await readTextsByName(internalDirectory)).toMatchObject({ "first.json": "[1]" });
  });

  test("deleteFile removes one file", async () => {
    await internalDirectory.deleteFile("first.json");

    expect(await readTextsByName(internalDirectory)).toEqual({ "second.json": "[2]" });
  });

  test("deleteAllFiles removes every file", async () => {
    await internalDirectory.deleteAllFiles();

    expect(await internalDirectory.listFiles()).toEqual([]);
  });

  test("only Android can pick a directory", () => {
    expect(backupStorage.canPickDirectory).toBe(Platform.OS === "android");
  });

  test("writes to a picked directory", async () => {
    const uri = await backupStorage.pickDirectory();
    new Directory(uri).create({ intermediates: true });

    await backupStorage.openDirectory(uri).writeFile("backup.json", "{}");

    expect(await new File(uri, "backup.json").text()).toBe("{}");
  });

  test("rejects a write to a directory that no longer exists", async () => {
    await expect(
      backupStorage.openDirectory("file:///removed").writeFile("backup.json", "{}")
    ).rejects.toThrow("does not exist");
  });

  test("pickDirectory resolves to null when cancelled", async () => {
    jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValueOnce(new Error("cancelled"));

    expect(await backupStorage.pickDirectory()).toBeNull();
  });
});

describe("replacing a file in a picked directory", () => {
  const directory = new Directory(Paths.document, "chosen");
  const backupDirectory = backupStorage.openDirectory(directory.uri);

  beforeEach(async () => {
    directory.create({ idempotent: true });
    await backupDirectory.writeFile("backup.json", "[1]");
  });

  test("leaves only the new text", async () => {
    await backupDirectory.writeFile("backup.json", "[2]");

    expect(await readTextsByName(backupDirectory)).toEqual({ "backup.json": "[2]" });
  });

  test("keeps the old text when the first write fails", async () => {
    jest.spyOn(File.prototype, "write").mockImplementationOnce(throwDiskError);

    await expect(backupDirectory.writeFile("backup.json", "[2]")).rejects.toThrow("disk is full");

    expect(await readTextsByName(backupDirectory)).toEqual({ "backup.json": "[1]" });
  });

  test("keeps a copy of the new text when the second write fails", async () => {
    const { write } = File.prototype;
    jest
      .spyOn(File.prototype, "write")
      .mockImplementationOnce(write)
      .mockImplementationOnce(throwDiskError);

    await expect(backupDirectory.writeFile("backup.json", "[2]")).rejects.toThrow("disk is full");

    expect(await readTextsByName(backupDirectory)).toEqual({ "new-backup.json": "[2]" });
  });
});

describe("filePicker", () => {
  test("resolves to the name and size of the picked file", async () => {
    const result = createFile("picked/my backup.json", "{}");
    jest.spyOn(File, "pickFileAsync").mockResolvedValueOnce({ canceled: false, result });

    expect(await filePicker.pickFile()).toMatchObject({ name: "my backup.json", size: 2 });
  });

  test("moves the copy that iOS makes, and keeps the original on Android", async () => {
    const result = createFile("picked/backup.json", "{}");
    jest.spyOn(File, "pickFileAsync").mockResolvedValueOnce({ canceled: false, result });

    const { readBytes } = await filePicker.pickFile();

    expect(new File(Paths.document, "picked/backup.json").exists).toBe(Platform.OS === "android");
    expect(await readBytes()).toHaveLength(2);
  });

  test("an unread iOS copy is deleted with the temporary directory", async () => {
    jest.replaceProperty(Platform, "OS", "ios");
    const result = createFile("picked/backup.json", "{}");
    jest.spyOn(File, "pickFileAsync").mockResolvedValueOnce({ canceled: false, result });
    await filePicker.pickFile();

    getTemporaryDirectory().delete();

    expect(result.exists).toBe(false);
  });

  test("resolves to null when cancelled", async () => {
    jest.spyOn(File, "pickFileAsync").mockResolvedValueOnce({ canceled: true, result: null });

    expect(await filePicker.pickFile()).toBeNull();
  });
});

describe("databaseFiles", () => {
  const quarantineDirectory = new Directory(Paths.document, "damaged");

  beforeEach(async () => {
    await databaseFiles.deleteQuarantined();
    createFile("SQLite/lovage.db", "database");
    createFile("SQLite/lovage.db-journal", "journal");
  });

  test("quarantine moves the database and its journal", async () => {
    await databaseFiles.quarantine();

    const [directory] = quarantineDirectory.list();
    expect(
      directory
        .list()
        .map(({ name }) => name)
        .sort()
    ).toEqual(["lovage.db", "lovage.db-journal"]);
    expect(new Directory(Paths.document, "SQLite").list()).toEqual([]);
  });

  test("deleteQuarantined removes them", async () => {
    await databaseFiles.quarantine();

    await databaseFiles.deleteQuarantined();

    expect(quarantineDirectory.exists).toBe(false);
  });
});

function throwDiskError() {
  throw new Error("disk is full");
}

function createFile(relativePath, text) {
  const file = new File(Paths.document, relativePath);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);

  return file;
}

async function readTextsByName(directory) {
  const textsByName = {};

  for (const { name, readBytes } of await directory.listFiles()) {
    textsByName[name] = new TextDecoder().decode(await readBytes());
  }

  return textsByName;
}
