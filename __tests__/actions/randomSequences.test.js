import {
  array,
  assert,
  asyncProperty,
  boolean,
  constant,
  constantFrom,
  integer,
  oneof,
  record,
} from "fast-check";
import { applyAppStep, startApp, stopApp } from "../../test/appDriver";
import { PROPERTY_OPTIONS } from "../../test/arbitraries";
import { readStoredData } from "../../test/backups";
import {
  applyModelStep,
  createModel,
  getModelDate,
  listModelReminders,
  TIME_ZONES,
} from "../../test/referenceModel";

// `npm run test:sequences` runs 1,000.
const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 25);
const TIMEOUT_MS = SEQUENCE_COUNT * 5000;
// Four days before daylight saving time starts in Berlin, and eleven before it ends in Auckland.
const START = { now: "2027-03-24T19:00Z", timeZone: "Europe/Berlin" };

// Includes one date on each side of the edit window.
const daysAgo = integer({ max: 7, min: -1 });
const outcome = constantFrom("good", "good", "good", "challenging");

const stepArbitrary = oneof(
  createStepEntry(12, "setOutcome", { daysAgo: constant(0), outcome }),
  createStepEntry(12, "setOutcome", { daysAgo, outcome }),
  createStepEntry(10, "passMidnight"),
  createStepEntry(5, "clear", { daysAgo }),
  createStepEntry(5, "setNote", { daysAgo, note: constantFrom("", " ", "Late lunch", "It's ☕") }),
  createStepEntry(5, "setTag", {
    daysAgo,
    isSelected: boolean(),
    tagId: constantFrom("tired", "travel"),
  }),
  createStepEntry(5, "changeTimeZone", { timeZone: constantFrom(...TIME_ZONES) }),
  createStepEntry(4, "restart", { elapsedHours: constantFrom(0, 0, 5, 24, 240) }),
  createStepEntry(4, "exportBackup"),
  createStepEntry(4, "restore", { conflictChoice: constantFrom("local", "imported") }),
  createStepEntry(2, "setReminderEnabled", { isEnabled: constantFrom(true, true, false) }),
  createStepEntry(2, "setReminderTime", { time: constantFrom("00:00", "07:30", "23:59") }),
  createStepEntry(1, "deleteData")
);

test(
  `the store, database and reminder match the model in ${SEQUENCE_COUNT} random sequences`,
  async () => {
    const sequenceArbitrary = array(stepArbitrary, { maxLength: 50, minLength: 1, size: "max" });

    await assert(
      asyncProperty(sequenceArbitrary, async (steps) => {
        const model = createModel(START);
        const app = await startApp(START);

        for (const step of steps) {
          const date = getModelDate(model, step.daysAgo);
          applyModelStep(model, step);
          await applyAppStep(app, { ...step, date, nowMs: model.nowMs });

          const state = app.services.store.getState();
          const { backup, nowMs, timeZone, ...expectedData } = model;
          expect(convertToModelData(state)).toEqual(expectedData);
          expect(state.today).toBe(getModelDate(model));
          expect(state).toMatchObject(await readStoredData(app.device));
          expect(app.device.reminderScheduler.scheduledItems).toMatchObject(
            listModelReminders(model)
          );
        }

        stopApp(app);
      }).afterEach(() => {
        jest.clearAllTimers();
      }),
      { ...PROPERTY_OPTIONS, numRuns: SEQUENCE_COUNT }
    );
  },
  TIMEOUT_MS
);

function createStepEntry(weight, type, fields) {
  return { arbitrary: record({ type: constant(type), ...fields }), weight };
}

function convertToModelData({ checkIns, earnedBadges, settings }) {
  return {
    badgeIds: earnedBadges.map(({ badgeId }) => badgeId).sort(),
    bestStreak: settings.maxStreakLength,
    days: Object.fromEntries(
      checkIns.map((checkIn) => [
        checkIn.date,
        { note: checkIn.note, outcome: checkIn.outcome, tagIds: [...checkIn.tagIds].sort() },
      ])
    ),
    isReminderEnabled: settings.reminderEnabled,
    reminderTime: settings.reminderTime,
  };
}
