import { DEFAULT_SETTINGS } from "../constants/defaultSettings";
import { readCheckIns } from "./checkInsTable";
import { readEarnedBadges } from "./earnedBadgesTable";
import { readSettings } from "./settingsTable";
import { readWeightEntries } from "./weightEntriesTable";

/** Returns the user data of an installation whose first launch is today. */
export function createEmptyUserData(today) {
  return {
    checkIns: [],
    earnedBadges: [],
    settings: { ...DEFAULT_SETTINGS, firstLaunchDate: today },
    weightEntries: [],
  };
}

export async function readUserData(connection, today) {
  return {
    checkIns: await readCheckIns(connection),
    earnedBadges: await readEarnedBadges(connection),
    settings: (await readSettings(connection)) ?? createEmptyUserData(today).settings,
    weightEntries: await readWeightEntries(connection),
  };
}
