// Runs on expo-file-system's in-memory module. Spies supply what a document provider would return.

import { Directory, File } from "expo-file-system";
import { Platform } from "react-native";
import { backupStorage } from "../../platform/backupStorage";
import { readDisplayName } from "../../platform/displayNames";
import { filePicker } from "../../platform/filePicker";
import { getTemporaryDirectory } from "../../platform/temporaryDirectory";

afterEach(() => jest.restoreAllMocks());

describe("a picked file with a content URI", () => {
  const document = {
    copy: jest.fn(),
    name: "msf:1042",
    size: 2,
    uri: "content://com.android.providers.downloads.documents/document/msf%3A1042",
  };

  beforeEach(() => {
    document.copy.mockImplementation(async (directory) => {
      directory.createFile("backup.json", null);
    });
  });

  test("has its display name, not its document id", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    jest.spyOn(File, "pickFileAsync").mockResolvedValue({ canceled: false, result: document });

    expect(await filePicker.pickFile()).toMatchObject({ name: "backup.json" });
  });

  test("leaves no copy", async () => {
    await readDisplayName(document);

    expect(getTemporaryDirectory().list()).toEqual([]);
  });

  test("has a fallback name when the copy fails", async () => {
    document.copy.mockRejectedValue(new Error("offline"));

    expect(await readDisplayName(document)).toBe("Your file");
  });

  test("is not copied when it is above the import limit", async () => {
    await readDisplayName({ ...document, size: 2 ** 31 });

    expect(document.copy).not.toHaveBeenCalled();
  });
});

describe("a backup directory with opaque document ids", () => {
  const DIRECTORY_URI = "content://cloud.documents/tree/root/";
  const directory = new Directory(DIRECTORY_URI);
  const backupDirectory = backupStorage.openDirectory(DIRECTORY_URI);

  beforeEach(() => {
    createDocuments(directory, ["doc1", "doc2"]);
  });

  function mockDisplayNames(files) {
    jest.spyOn(Directory.prototype, "info").mockReturnValue({ files });
  }

  function listDocumentIds() {
    return directory.list().map(({ name }) => name);
  }

  test("lists display names", async () => {
    mockDisplayNames(["letter.pdf", "backup.json"]);

    expect(await backupDirectory.listFiles()).toMatchObject([
      { name: "letter.pdf" },
      { name: "backup.json" },
    ]);
  });

  test("deletes a file by its display name", async () => {
    mockDisplayNames(["letter.pdf", "backup.json"]);

    await backupDirectory.deleteFile("backup.json");

    expect(listDocumentIds()).toEqual(["doc1"]);
  });

  test("deletes nothing when a display name is missing", async () => {
    mockDisplayNames(["backup.json"]);

    await backupDirectory.deleteFile("backup.json");

    expect(listDocumentIds()).toEqual(["doc1", "doc2"]);
  });

  test("deletes nothing when the order changes between queries", async () => {
    const reversedEntries = directory.list().reverse();
    jest.spyOn(Directory.prototype, "list").mockReturnValueOnce(reversedEntries);
    mockDisplayNames(["letter.pdf", "backup.json"]);

    await backupDirectory.deleteFile("backup.json");

    expect(listDocumentIds()).toEqual(["doc1", "doc2"]);
  });
});

test("a file in the root of a storage volume is named without the volume", async () => {
  const directory = new Directory("content://com.android.externalstorage.documents/tree/usb/");
  createDocuments(directory, ["1A2B-3C4D:backup.json"]);

  expect(await backupStorage.openDirectory(directory.uri).listFiles()).toMatchObject([
    { name: "backup.json" },
  ]);
});

function createDocuments(directory, documentIds) {
  for (const documentId of documentIds) {
    new File(directory, documentId).create({ intermediates: true, overwrite: true });
  }
}
