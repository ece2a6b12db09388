import { DEFAULT_SETTINGS } from "../constants/defaultSettings";
import { includeBuiltInTags } from "../utils/tags";
import { readCheckIns } from "./checkInsTable";
import { readEarnedBadges } from "./earnedBadgesTable";
import { readLastImport } from "./lastImportTable";
import { readPendingDeletions } from "./pendingDeletionsTable";
import { readSettings } from "./settingsTable";
import { readTags } from "./tagsTable";
import { readWeightEntries } from "./weightEntriesTable";

/** Returns the user data of an installation whose first launch is today. */
export function createEmptyUserData(today) {
  return {
    checkIns: [],
    earnedBadges: [],
    lastImport: null,
    pendingDeletions: [],
    settings: { ...DEFAULT_SETTINGS, firstLaunchDate: today },
    tags: includeBuiltInTags([]),
    weightEntries: [],
  };
}

/** Empties every table in the schema. */
export async function deleteAllRows(connection) {
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'"
  );

  for (const { name } of tables) {
    await connection.execAsync(`DELETE FROM ${name}`);
  }
}

export async function readUserData(connection, today) {
  return {
    checkIns: await readCheckIns(connection),
    earnedBadges: await readEarnedBadges(connection),
    lastImport: await readLastImport(connection),
    pendingDeletions: await readPendingDeletions(connection),
    settings: (await readSettings(connection)) ?? createEmptyUserData(today).settings,
    tags: await readTags(connection),
    weightEntries: await readWeightEntries(connection),
  };
}
