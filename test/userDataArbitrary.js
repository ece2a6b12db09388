import {
  array,
  boolean,
  constant,
  constantFrom,
  integer,
  option,
  record,
  string,
  subarray,
  uniqueArray,
  uuid,
} from "fast-check";
import { addDays } from "../utils/localDates";
import { createCheckIn, createEarnedBadge, createTag, createWeightEntry } from "./builders";

const TAGS = [
  createTag({ id: "tired", name: "Worn out" }),
  createTag({ isHidden: true, name: "Bored" }),
  createTag({ id: "custom-1", name: "Café ☕" }),
  createTag({ id: "custom-2", isHidden: true, name: "'; DROP TABLE tags" }),
];

// The range is narrow, so that two histories overlap, and ends one day after the tests' today.
const dateArbitrary = integer({ max: 1, min: -30 }).map((offset) => addDays("2027-01-21", offset));

const noteArbitrary = string({ maxLength: 280, size: "max", unit: "binary" }).filter(
  (note) => note.trim() !== "" && !note.includes("\0")
);

const weightEntryArbitrary = record({
  date: dateArbitrary,
  id: uuid(),
  valueKg: integer({ max: 40007, min: 1996 }).map((hundredths) => hundredths / 100),
}).map(createWeightEntry);

const settingsArbitrary = record({
  appearance: constantFrom("system", "light", "dark"),
  appLockEnabled: boolean(),
  diagnosticsEnabled: boolean(),
  exportPromptDismissedOn: option(dateArbitrary),
  firstLaunchDate: dateArbitrary,
  maxStreakLength: integer({ max: 400, min: 0 }),
  reminderEnabled: boolean(),
  reminderTime: constantFrom("00:00", "08:30", "23:59"),
  showStreaks: boolean(),
  weekPromptDismissedOn: option(dateArbitrary),
  weightEnabled: boolean(),
  weightUnit: constantFrom("kg", "lb"),
  yesterdayPromptDismissedOn: option(dateArbitrary),
});

/** Options of createTestServices that fill every table of user data. */
export const userDataArbitrary = subarray(TAGS).chain((tags) =>
  record({
    checkIns: uniqueArray(createCheckInArbitrary(tags), {
      maxLength: 20,
      selector: ({ date }) => date,
      size: "max",
    }),
    earnedBadges: subarray([
      createEarnedBadge("comeback", "2026-05-01"),
      createEarnedBadge("streak-7", "2026-06-01"),
    ]),
    settings: settingsArbitrary,
    tags: constant(tags),
    weightEntries: array(weightEntryArbitrary),
  })
);

function createCheckInArbitrary(tags) {
  return record({
    date: dateArbitrary,
    note: option(noteArbitrary),
    outcome: constantFrom("good", "challenging"),
    tagIds: subarray(["stressed", ...tags.map(({ id }) => id)]),
  }).map(createCheckIn);
}
