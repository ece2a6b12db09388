import { File } from "expo-file-system";
import { Platform } from "react-native";
import { describeFile } from "./describeFile";
import { readDisplayName } from "./displayNames";
import { getTemporaryDirectory } from "./temporaryDirectory";

export const filePicker = {
  /** Resolves to the chosen file, or null. Providers mislabel types, so every type is offered. */
  async pickFile() {
    const { canceled, result } = await File.pickFileAsync({ mimeTypes: "*/*" });

    if (canceled) {
      return null;
    }

    if (Platform.OS === "ios") {
      await moveToTemporaryDirectory(result);
    }

    return describeFile(result, await readDisplayName(result));
  },
};

// The iOS picker returns a copy, which would outlast "Delete all data" in its own directory.
async function moveToTemporaryDirectory(file) {
  const directory = getTemporaryDirectory();
  directory.create({ idempotent: true });

  await file.move(directory, { overwrite: true });
}
