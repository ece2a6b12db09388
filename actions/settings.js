import { writeSettings } from "../storage/settingsTable";
import { commitTransaction } from "./transaction";

export async function setDiagnosticsEnabled(services, diagnosticsEnabled) {
  await updateSettings(services, { diagnosticsEnabled });

  if (!diagnosticsEnabled) {
    await services.diagnostics.clear();
  }
}

export function updateSettings(services, changes) {
  return commitTransaction(services, async (connection, { settings }) => ({
    changes: { settings: await writeSettings(connection, settings, changes) },
  }));
}
