import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

// Android uses mimeType and iOS uses UTI.
const FILE_TYPES = {
  ".json": { mimeType: "application/json", UTI: "public.json" },
};

export const sharing = {
  async deleteSharedFiles() {
    const directory = getSharedDirectory();

    if (directory.exists) {
      directory.delete();
    }
  },

  async shareText({ fileName, text }) {
    const file = new File(getSharedDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);

    await shareAsync(file.uri, FILE_TYPES[file.extension]);
  },
};

function getSharedDirectory() {
  return new Directory(Paths.cache, "exports");
}
