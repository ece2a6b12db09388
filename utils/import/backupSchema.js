import * as v from "@badrap/valita";
import { MAX_NOTE_LENGTH, MAX_TAG_NAME_LENGTH } from "../../constants/limits";
import { OUTCOMES } from "../../constants/outcomes";
import { WEIGHT_LIMITS, WEIGHT_UNITS } from "../../constants/weight";
import { isValidDate } from "../localDates";
import { normalizeNote } from "../notes";
import { normalizeTagName, TAG_SEPARATOR } from "../tags";
import { convertToKg } from "../weightUnits";

const MIN_WEIGHT_KG = convertToKg(WEIGHT_LIMITS.lb.min, "lb");
const MAX_WEIGHT_KG = convertToKg(WEIGHT_LIMITS.lb.max, "lb");
const ID_PATTERN = /^[ -~]{1,100}$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}(\.\d{1,9})?(Z|[+-]\d{2}:\d{2})$/;

const DateSchema = v.string().assert(isValidDate);
const IdSchema = v.string().assert((id) => ID_PATTERN.test(id));
const TimestampSchema = v.string().assert(isValidTimestamp);

const CheckInSchema = v.object({
  date: DateSchema,
  outcome: createEnumSchema(OUTCOMES),
  note: v
    .string()
    .assert(isNoteWithinLimit)
    .map(normalizeNote)
    .nullable()
    .optional(() => null),
  tagIds: createListSchema(IdSchema).map((ids) => [...new Set(ids)]),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});

const TagSchema = v.object({
  id: IdSchema,
  name: v.string().map(normalizeTagName).assert(isValidTagName),
  isHidden: v.boolean().optional(() => false),
});

const WeightEntrySchema = v.object({
  id: IdSchema,
  date: DateSchema,
  valueKg: v.number().assert((valueKg) => valueKg >= MIN_WEIGHT_KG && valueKg <= MAX_WEIGHT_KG),
  createdAt: TimestampSchema,
});

const EarnedBadgeSchema = v.object({
  badgeId: IdSchema,
  earnedAt: TimestampSchema,
  earnedOnDate: DateSchema,
});

/** One entry per key of PORTABLE_SETTINGS. */
export const SettingsSchema = v
  .object({
    appearance: createEnumSchema(["system", "light", "dark"]),
    appLockEnabled: v.boolean(),
    diagnosticsEnabled: v.boolean(),
    exportPromptDismissedOn: DateSchema.nullable(),
    exportPromptShownOn: DateSchema.nullable(),
    firstLaunchDate: DateSchema,
    lastExportStartedOn: DateSchema.nullable(),
    movePromptDismissedOn: DateSchema.nullable(),
    onboardingDone: v.boolean(),
    reminderEnabled: v.boolean(),
    reminderTime: v.string().assert((time) => TIME_PATTERN.test(time)),
    showStreaks: v.boolean(),
    weekPromptDismissedOn: DateSchema.nullable(),
    weekPromptShownOn: DateSchema.nullable(),
    weightEnabled: v.boolean(),
    weightUnit: createEnumSchema(WEIGHT_UNITS),
    yesterdayPromptDismissedOn: DateSchema.nullable(),
    yesterdayPromptShownOn: DateSchema.nullable(),
  })
  .partial();

/** The data of an export. Its output is the `importData` that planImport takes. */
export const BackupSchema = v.object({
  checkIns: v.array(CheckInSchema),
  tags: createListSchema(TagSchema),
  weightEntries: createListSchema(WeightEntrySchema),
  earnedBadges: createListSchema(EarnedBadgeSchema),
  maxStreakLength: v
    .number()
    .assert((length) => Number.isSafeInteger(length) && length >= 0)
    .optional(() => 0),
  settings: SettingsSchema.optional(() => ({})),
});

// Counts code points, as the CHECK constraint of the note column does.
function isNoteWithinLimit(note) {
  return note.length <= 2 * MAX_NOTE_LENGTH && [...note].length <= MAX_NOTE_LENGTH;
}

function isValidTagName(name) {
  return name !== "" && name.length <= MAX_TAG_NAME_LENGTH && !name.includes(TAG_SEPARATOR);
}

function isValidTimestamp(timestamp) {
  return TIMESTAMP_PATTERN.test(timestamp) && !Number.isNaN(Date.parse(timestamp));
}

function createListSchema(itemSchema) {
  return v.array(itemSchema).optional(() => []);
}

function createEnumSchema(values) {
  return v.union(...values.map((value) => v.literal(value)));
}
