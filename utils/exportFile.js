import { PORTABLE_SETTINGS } from "../constants/defaultSettings";
import { EXPORT_APP_ID, EXPORT_FORMAT_VERSION } from "../constants/exportFormat";

/** Returns the JSON text of an export of userData. docs/data-formats.md describes the format. */
export function serializeExport(userData, exportedAt) {
  const { checkIns, earnedBadges, settings, tags, weightEntries } = userData;

  return JSON.stringify({
    app: EXPORT_APP_ID,
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt,
    checkIns,
    tags,
    weightEntries,
    earnedBadges,
    maxStreakLength: settings.maxStreakLength,
    settings: Object.fromEntries(
      Object.keys(PORTABLE_SETTINGS).map((name) => [name, settings[name]])
    ),
  });
}
