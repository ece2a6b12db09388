import { writeAchievements } from "../../actions/achievements";
import { writeCheckIns } from "../../storage/checkInsTable";
import { migrateDatabase } from "../../storage/migrations";
import { writeSettings } from "../../storage/settingsTable";
import { createEmptyUserData } from "../../storage/userData";
import { writeWeightEntries } from "../../storage/weightEntriesTable";
import { generateCheckIns } from "./checkInHistory";
import { generateWeightEntries } from "./weightHistory";

/**
 * Fills an empty database with the data of an onboarded user, and the badges that it has earned.
 * Every field of scenario is optional:
 *
 * - history: the options of generateCheckIns.
 * - weights: the options of generateWeightEntries.
 * - settings: values that replace the default settings.
 * - prepareDatabase(connection, today): runs last, to write other tables or to inject a fault.
 */
export async function seedDatabase(connection, scenario, today) {
  const checkIns = generateCheckIns(today, scenario.history);
  const emptyUserData = createEmptyUserData(checkIns[0]?.date ?? today);

  await migrateDatabase(connection);
  await writeCheckIns(connection, checkIns);
  await writeWeightEntries(connection, generateWeightEntries(today, scenario.weights));
  const settings = await writeSettings(connection, emptyUserData.settings, {
    lastExportStartedOn: checkIns.at(-10)?.date ?? null,
    onboardingDone: true,
    ...scenario.settings,
  });
  await writeAchievements(
    connection,
    { ...emptyUserData, checkIns, settings },
    { isBackdated: true, timestamp: `${today}T00:00:00.000Z`, today }
  );
  await scenario.prepareDatabase?.(connection, today);
}
