import { Directory, Paths } from "expo-file-system";

/** Returns the directory that is deleted at each launch and by "Delete all data". */
export function getTemporaryDirectory() {
  return new Directory(Paths.cache, "exports");
}
