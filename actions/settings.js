import { writeSettings } from "../storage/settingsTable";
import { commitTransaction } from "./transaction";

export function updateSettings(services, changes) {
  return commitTransaction(services, async (connection, { settings }) => ({
    changes: { settings: await writeSettings(connection, settings, changes) },
  }));
}
