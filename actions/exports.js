import { serializeCheckInsCsv, serializeWeightsCsv } from "../utils/csv/csvExport";
import { serializeExport } from "../utils/exportFile";
import { runBestEffort } from "./failures";
import { updateSettings } from "./settings";

/** Opens the share sheet with a JSON export. It resolves the same way when that is cancelled. */
export async function shareBackup(services) {
  const { clock, sharing, store } = services;
  const state = store.getState();
  const settingChanges = { lastExportStartedOn: clock.getToday() };

  await sharing.shareText({
    fileName: `lovage-${clock.getToday()}.json`,
    text: serializeExport(
      { ...state, settings: { ...state.settings, ...settingChanges } },
      clock.getTimestamp()
    ),
  });
  await runBestEffort(services, "export-failed", () => updateSettings(services, settingChanges));
}

export function shareCheckInsCsv({ clock, sharing, store }) {
  return sharing.shareText({
    fileName: `lovage-check-ins-${clock.getToday()}.csv`,
    text: serializeCheckInsCsv(store.getState()),
  });
}

export function shareWeightsCsv({ clock, sharing, store }) {
  return sharing.shareText({
    fileName: `lovage-weights-${clock.getToday()}.csv`,
    text: serializeWeightsCsv(store.getState()),
  });
}
