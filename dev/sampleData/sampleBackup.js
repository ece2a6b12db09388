import { createEmptyUserData } from "../../storage/userData";
import { serializeExport } from "../../utils/exportFile";
import { generateCheckIns } from "./checkInHistory";
import { generateWeightEntries } from "./weightHistory";

/** Returns the text of a backup with five months of history that end on endDate. */
export function generateBackupText(endDate) {
  const userData = {
    ...createEmptyUserData(endDate),
    checkIns: generateCheckIns(endDate, { dayCount: 140, recentPattern: "CG", seed: 7 }),
    weightEntries: generateWeightEntries(endDate, { entryCount: 20, intervalDays: 7 }),
  };

  return serializeExport(userData, `${endDate}T20:00:00.000Z`);
}
