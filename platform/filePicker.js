import { File } from "expo-file-system";

export const filePicker = {
  /** Resolves to the chosen file, or null. Providers mislabel types, so every type is offered. */
  async pickFile() {
    const { canceled, result } = await File.pickFileAsync({ mimeTypes: "*/*" });

    return canceled ? null : describeFile(result);
  },
};

/** Returns the app's view of an expo-file-system File. */
export function describeFile(file) {
  return { name: file.name, readBytes: () => file.bytes(), size: file.size };
}
