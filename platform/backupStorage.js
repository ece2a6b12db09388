import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { describeFile } from "./describeFile";
import { getDirectoryName, listNamedEntries } from "./displayNames";

export const backupStorage = {
  // Only Android keeps a picked directory writable after a restart.
  canPickDirectory: Platform.OS === "android",

  getDirectoryName,

  internalDirectory: {
    ...createBackupDirectory(getInternalDirectory),
    deleteAllFiles: async () => getInternalDirectory().delete(),
    writeFile: async (name, text) => writeInternalFile(name, text),
  },

  openDirectory: (uri) => ({
    ...createBackupDirectory(() => new Directory(uri)),
    writeFile: async (name, text) => writeDocument(new Directory(uri), name, text),
  }),

  /** Resolves to the URI of the chosen directory, or null. The picker rejects when cancelled. */
  pickDirectory: () =>
    Directory.pickDirectoryAsync().then(
      ({ uri }) => uri,
      () => null
    ),
};

function getInternalDirectory() {
  const directory = new Directory(Paths.document, "backups");
  directory.create({ idempotent: true });

  return directory;
}

function createBackupDirectory(getDirectory) {
  return {
    deleteFile: async (name) => findFile(getDirectory(), name)?.delete(),
    listFiles: async () =>
      listNamedFiles(getDirectory()).map(({ entry, name }) => describeFile(entry, name)),
  };
}

/** Replaces the file called name only once text is completely written. */
function writeInternalFile(name, text) {
  const directory = getInternalDirectory();
  const temporaryFile = new File(directory, "backup.tmp");

  temporaryFile.create({ overwrite: true });
  temporaryFile.write(text);
  temporaryFile.moveSync(new File(directory, name), { overwrite: true });
}

// A document in a picked directory cannot be renamed, so a complete temporary copy exists for as
// long as the document is being replaced, and stays if that fails.
function writeDocument(directory, name, text) {
  const temporaryName = `new-${name}`;

  if (findFile(directory, name)) {
    overwriteDocument(directory, temporaryName, text);
  }

  overwriteDocument(directory, name, text);
  findFile(directory, temporaryName)?.delete();
}

/** A failed write leaves no document called name, rather than a partial one. */
function overwriteDocument(directory, name, text) {
  findFile(directory, name)?.delete();
  const file = directory.createFile(name, "application/json");

  try {
    file.write(text);
  } catch (error) {
    file.delete();
    throw error;
  }
}

// A picked directory has content URIs, which cannot be joined with a name: files are listed.
function findFile(directory, name) {
  return listNamedFiles(directory).find((file) => file.name === name)?.entry;
}

function listNamedFiles(directory) {
  return listNamedEntries(directory).filter(({ entry }) => entry instanceof File);
}
