import * as v from "valibot";
import { MAX_NOTE_LENGTH, MAX_TAG_NAME_LENGTH } from "../../constants/limits";
import { OUTCOMES } from "../../constants/outcomes";
import { WEIGHT_LIMITS, WEIGHT_UNITS } from "../../constants/weight";
import { isValidDate } from "../localDates";
import { normalizeNote } from "../notes";
import { normalizeTagName, TAG_SEPARATOR } from "../tags";
import { convertToKg } from "../weightUnits";

const DateSchema = v.pipe(v.string(), v.check(isValidDate));
const IdSchema = v.pipe(v.string(), v.regex(/^[ -~]{1,100}$/));
// isoTimestamp accepts forms that Date cannot parse, such as the offset "+01".
const TimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp)))
);

const CheckInSchema = v.object({
  date: DateSchema,
  outcome: v.picklist(OUTCOMES),
  note: v.nullish(v.pipe(v.string(), v.check(isNoteWithinLimit), v.transform(normalizeNote)), null),
  tagIds: v.pipe(
    createListSchema(IdSchema),
    v.transform((ids) => [...new Set(ids)])
  ),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});

const TagSchema = v.object({
  id: IdSchema,
  name: v.pipe(
    v.string(),
    v.transform(normalizeTagName),
    v.nonEmpty(),
    v.excludes(TAG_SEPARATOR),
    v.maxLength(MAX_TAG_NAME_LENGTH)
  ),
  isHidden: v.optional(v.boolean(), false),
});

const WeightEntrySchema = v.object({
  id: IdSchema,
  date: DateSchema,
  valueKg: v.pipe(
    v.number(),
    v.minValue(convertToKg(WEIGHT_LIMITS.lb.min, "lb")),
    v.maxValue(convertToKg(WEIGHT_LIMITS.lb.max, "lb"))
  ),
  createdAt: TimestampSchema,
});

const EarnedBadgeSchema = v.object({
  badgeId: IdSchema,
  earnedAt: TimestampSchema,
  earnedOnDate: DateSchema,
});

/** One entry per key of PORTABLE_SETTINGS. */
const SettingsSchema = v.partial(
  v.object({
    appearance: v.picklist(["system", "light", "dark"]),
    appLockEnabled: v.boolean(),
    diagnosticsEnabled: v.boolean(),
    exportPromptDismissedOn: v.nullable(DateSchema),
    exportPromptShownOn: v.nullable(DateSchema),
    firstLaunchDate: DateSchema,
    lastExportStartedOn: v.nullable(DateSchema),
    movePromptDismissedOn: v.nullable(DateSchema),
    onboardingDone: v.boolean(),
    reminderEnabled: v.boolean(),
    reminderTime: v.pipe(v.string(), v.isoTime()),
    showStreaks: v.boolean(),
    weekPromptDismissedOn: v.nullable(DateSchema),
    weekPromptShownOn: v.nullable(DateSchema),
    weightEnabled: v.boolean(),
    weightUnit: v.picklist(WEIGHT_UNITS),
    yesterdayPromptDismissedOn: v.nullable(DateSchema),
    yesterdayPromptShownOn: v.nullable(DateSchema),
  })
);

/** The data of an export. Its output is the `importData` that planImport takes. */
export const BackupSchema = v.object({
  checkIns: v.array(CheckInSchema),
  tags: createListSchema(TagSchema),
  weightEntries: createListSchema(WeightEntrySchema),
  earnedBadges: createListSchema(EarnedBadgeSchema),
  maxStreakLength: v.optional(v.pipe(v.number(), v.safeInteger(), v.minValue(0)), 0),
  settings: v.optional(SettingsSchema, {}),
});

// Counts code points, as the CHECK constraint of the note column does.
function isNoteWithinLimit(note) {
  return note.length <= 2 * MAX_NOTE_LENGTH && [...note].length <= MAX_NOTE_LENGTH;
}

function createListSchema(itemSchema) {
  return v.optional(v.array(itemSchema), []);
}
