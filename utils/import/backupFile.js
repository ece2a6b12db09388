import { EXPORT_APP_ID, EXPORT_FORMAT_VERSION } from "../../constants/exportFormat";
import { includeBuiltInTags } from "../tags";
import { quoteValue } from "../textFormats";
import { BackupSchema } from "./backupSchema";
import { COLLECTIONS } from "./changeSets";
import { ImportError } from "./ImportError";
import { assertRowCountWithinLimit } from "./importLimits";

const RECORD_LABELS = {
  checkIns: "Check-in",
  earnedBadges: "Badge",
  tags: "Tag",
  weightEntries: "Weight entry",
};

const FIELD_LABELS = {
  appearance: "appearance setting",
  appLockEnabled: "app lock setting",
  badgeId: "ID",
  checkIns: "list of check-ins",
  createdAt: "creation time",
  date: "date",
  diagnosticsEnabled: "diagnostics setting",
  earnedAt: "time",
  earnedBadges: "list of badges",
  earnedOnDate: "date",
  formatVersion: "format version",
  id: "ID",
  isHidden: "hidden setting",
  maxStreakLength: "best streak",
  name: "name",
  note: "note",
  outcome: "outcome",
  reminderEnabled: "reminder setting",
  reminderTime: "reminder time",
  settings: "list of settings",
  showStreaks: "streak setting",
  tagIds: "tag",
  tags: "list of tags",
  updatedAt: "edit time",
  value: "value",
  valueKg: "weight",
  weightEnabled: "weight setting",
  weightEntries: "list of weights",
  weightUnit: "weight unit",
};

/** Validates the whole text of a backup and returns its importData. Throws ImportError. */
export function parseBackupFile(text) {
  const json = parseJson(text);
  assertSupportedFormat(json);
  assertCollectionsWithinLimit(json);

  const { issues, ok: isValid, value: importData } = BackupSchema.try(json, { mode: "strip" });

  if (!isValid) {
    throw new ImportError(describeIssue(json, issues[0]));
  }

  assertUniqueKeys(importData);
  assertKnownTagIds(importData);

  return importData;
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError("It is incomplete or damaged. Try exporting or downloading it again.");
  }
}

function assertSupportedFormat(json) {
  if (Object.keys(json).length === 0) {
    throw new ImportError("It is empty, so it isn’t a Lovage backup.");
  }

  if (json.app !== EXPORT_APP_ID) {
    throw new ImportError(
      "It isn’t a Lovage backup. To bring your history from another app, export it there as CSV."
    );
  }

  if (json.formatVersion > EXPORT_FORMAT_VERSION) {
    throw new ImportError(
      "It was made by a newer version of Lovage. Update the app, then try again."
    );
  }

  if (json.formatVersion !== EXPORT_FORMAT_VERSION) {
    throw new ImportError(describeInvalidField("The backup", "formatVersion", json.formatVersion));
  }
}

function assertCollectionsWithinLimit(json) {
  for (const records of Object.values(json).filter(Array.isArray)) {
    assertRowCountWithinLimit(records.length);
  }
}

function describeIssue(json, { path }) {
  const value = path.reduce((parent, key) => parent[key], json);
  const [collectionName, index, fieldName = "value"] = path;

  if (typeof index === "number") {
    return describeInvalidField(`${RECORD_LABELS[collectionName]} ${index + 1}`, fieldName, value);
  }

  return describeInvalidField("The backup", path.at(-1), value);
}

function describeInvalidField(subject, fieldName, value) {
  // The fields without a label are the dates that the app keeps in settings.
  const label = FIELD_LABELS[fieldName] ?? "setting";

  return value === undefined
    ? `${subject} has no ${label}.`
    : `${subject} has an invalid ${label}: ${quoteValue(value)}.`;
}

function assertUniqueKeys(importData) {
  for (const [name, { keyName }] of Object.entries(COLLECTIONS)) {
    const seenKeys = new Set();

    for (const { [keyName]: key } of importData[name]) {
      if (seenKeys.has(key)) {
        throw new ImportError(`${RECORD_LABELS[name]} ${quoteValue(key)} appears more than once.`);
      }

      seenKeys.add(key);
    }
  }
}

function assertKnownTagIds({ checkIns, tags }) {
  const knownIds = new Set(includeBuiltInTags(tags).map(({ id }) => id));

  checkIns.forEach(({ tagIds }, index) => {
    const unknownId = tagIds.find((id) => !knownIds.has(id));

    if (unknownId) {
      throw new ImportError(describeInvalidField(`Check-in ${index + 1}`, "tagIds", unknownId));
    }
  });
}
