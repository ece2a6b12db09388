import { openDatabaseAsync } from "expo-sqlite";

const DATABASE_NAME = "lovage.db";

export function openConnection() {
  return openDatabaseAsync(DATABASE_NAME);
}
