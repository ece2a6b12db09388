import { File } from "expo-file-system";
import { Platform } from "react-native";
import { describeFile } from "./describeFile";
import { readDisplayName } from "./displayNames";

export const filePicker = {
  /** Resolves to the chosen file, or null. Providers mislabel types, so every type is offered. */
  async pickFile() {
    const { canceled, result } = await File.pickFileAsync({ mimeTypes: "*/*" });

    if (canceled) {
      return null;
    }

    return Platform.OS === "ios"
      ? describeTemporaryCopy(result)
      : describeFile(result, await readDisplayName(result));
  },
};

// The iOS picker returns a temporary copy, which would outlast "Delete all data" unless removed.
function describeTemporaryCopy(file) {
  let bytesPromise;

  return {
    ...describeFile(file, file.name),
    readBytes: () => (bytesPromise ??= readAndDelete(file)),
  };
}

async function readAndDelete(file) {
  const bytes = await file.bytes();

  try {
    file.delete();
  } catch {
    // The import goes ahead, and iOS purges its temporary directory later.
  }

  return bytes;
}
