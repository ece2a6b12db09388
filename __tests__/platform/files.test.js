// Runs on the in-memory native module that expo-file-system publishes for Jest.

import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { backupStorage } from "../../platform/backupStorage";
import { filePicker } from "../../platform/filePicker";
import { databaseFiles } from "../../platform/sqlite";

jest.mock("expo-sqlite", () => ({}));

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

describe("filePicker", () => {
  test("resolves to the name and size of the picked file", async () => {
    const result = createFile("picked/my backup.json", "{}");
    jest.spyOn(File, "pickFileAsync").mockResolvedValueOnce({ canceled: false, result });

    expect(await filePicker.pickFile()).toMatchObject({ name: "my backup.json", size: 2 });
  });

  test("reading deletes the copy that iOS makes, and keeps the original on Android", async () => {
    const result = createFile("picked/backup.json", "{}");
    jest.spyOn(File, "pickFileAsync").mockResolvedValueOnce({ canceled: false, result });
    const { readBytes } = await filePicker.pickFile();

    await readBytes();

    expect(result.exists).toBe(Platform.OS === "android");
    expect(await readBytes()).toHaveLength(2);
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
