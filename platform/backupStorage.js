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
  },

  openDirectory: (uri) => createBackupDirectory(() => new Directory(uri)),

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

// A picked directory has content URIs, which cannot be joined with a name: files are listed.
function createBackupDirectory(getDirectory) {
  function listNamedFiles() {
    return listNamedEntries(getDirectory()).filter(({ entry }) => entry instanceof File);
  }

  function deleteEntry(name) {
    listNamedFiles()
      .find((file) => file.name === name)
      ?.entry.delete();
  }

  return {
    deleteFile: async (name) => deleteEntry(name),
    listFiles: async () => listNamedFiles().map(({ entry, name }) => describeFile(entry, name)),

    async writeFile(name, text) {
      deleteEntry(name);
      getDirectory().createFile(name, "application/json").write(text);
    },
  };
}
