/** Returns the app's view of an expo-file-system File. */
export function describeFile(file, name) {
  return { name, readBytes: () => file.bytes(), size: file.size };
}
