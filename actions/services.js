import { createDatabase } from "../storage/database";
import { createDiagnosticsQueue } from "../storage/diagnosticsQueue";
import { createAppStore } from "../storage/store";

/** Adds the database, diagnostics and store to the deviceServices that an entry point hands in. */
export function createServices(deviceServices) {
  const { clock, localization, openConnection } = deviceServices;
  const database = createDatabase(openConnection);
  const { date, time } = clock.getLocalTime();

  return {
    database,
    diagnostics: createDiagnosticsQueue(database),
    store: createAppStore({ currentTime: time, locale: localization.getLocale(), today: date }),
    ...deviceServices,
  };
}
