const PICKED_DIRECTORY_URI =
  "content://com.android.externalstorage.documents/tree/primary%3ADocuments%2FLovage/";

/** A backupStorage in memory. Each directory exposes its files as `textsByName`. */
export function createFakeBackupStorage({ canPickDirectory = true } = {}) {
  const pickedDirectory = createMemoryDirectory();

  return {
    canPickDirectory,
    getDirectoryName: () => "Lovage",
    internalDirectory: createMemoryDirectory(),
    openDirectory: () => pickedDirectory,
    pickDirectory: async () => PICKED_DIRECTORY_URI,
    pickedDirectory,
  };
}

/** Returns a file as the file picker does. content is a string or a Uint8Array. */
export function createMemoryFile(name, content) {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;

  return { name, readBytes: async () => bytes, size: bytes.length };
}

function createMemoryDirectory() {
  const textsByName = new Map();

  return {
    deleteAllFiles: async () => textsByName.clear(),
    deleteFile: async (name) => textsByName.delete(name),
    listFiles: async () => [...textsByName].map(([name, text]) => createMemoryFile(name, text)),
    textsByName,
    writeFile: async (name, text) => textsByName.set(name, text),
  };
}
