import { deleteDatabaseAsync } from "expo-sqlite";
import { DATABASE_NAME } from "../../platform/sqlite";

/** A browser cannot move the database file, so a damaged one is deleted instead of kept. */
export function createStandIn() {
  return {
    deleteQuarantined: async () => {},
    quarantine: () => deleteDatabaseAsync(DATABASE_NAME),
  };
}
