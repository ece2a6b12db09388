import { serializeExport } from "../utils/exportFile";

/** Opens the share sheet with a JSON export. It resolves the same way when that is cancelled. */
export async function shareBackup({ clock, sharing, store }) {
  await sharing.shareText({
    fileName: `lovage-${clock.getToday()}.json`,
    text: serializeExport(store.getState(), clock.getTimestamp()),
  });
}
