import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";

export const DATABASE_NAME = "lovage.db";
// expo-sqlite's default directory, under Paths.document on both platforms.
const DATABASE_DIRECTORY_NAME = "SQLite";
const QUARANTINE_DIRECTORY_NAME = "damaged";

export function openConnection() {
  return openDatabaseAsync(DATABASE_NAME);
}

export const databaseFiles = {
  async deleteQuarantined() {
    const directory = new Directory(Paths.document, QUARANTINE_DIRECTORY_NAME);

    if (directory.exists) {
      directory.delete();
    }
  },

  /** Moves the closed database and its journal into a new directory, where they are kept. */
  async quarantine() {
    const destination = new Directory(
      Paths.document,
      QUARANTINE_DIRECTORY_NAME,
      String(Date.now())
    );
    destination.create({ intermediates: true });

    for (const name of [`${DATABASE_NAME}-journal`, DATABASE_NAME]) {
      const file = new File(Paths.document, DATABASE_DIRECTORY_NAME, name);

      if (file.exists) {
        await file.move(destination);
      }
    }
  },
};
