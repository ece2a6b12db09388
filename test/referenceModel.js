// A plain model of the whole app, for comparison with it. It imports no app code.

import { calculateExpectedBestStreak, listExpectedBadgeIds } from "./referenceRules";

const QUARTER_HOUR_MS = 15 * 60 * 1000;
const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

export const TIME_ZONES = [
  "Asia/Kathmandu",
  "Europe/Berlin",
  "Pacific/Auckland",
  "Pacific/Honolulu",
];

// Swedish dates are written YYYY-MM-DD.
const DATE_FORMATS = Object.fromEntries(
  TIME_ZONES.map((timeZone) => [timeZone, new Intl.DateTimeFormat("sv-SE", { timeZone })])
);

/** One function per step type. Each changes model in place. */
const TRANSITIONS = {
  changeTimeZone(model, { timeZone }) {
    model.timeZone = timeZone;
  },

  clear(model, { daysAgo }) {
    if (isEditable(daysAgo)) {
      delete model.days[getModelDate(model, daysAgo)];
    }
  },

  deleteData(model) {
    Object.assign(model, createEmptyData());
  },

  exportBackup(model) {
    const { badgeIds, bestStreak, days } = model;
    model.backup = structuredClone({ badgeIds, bestStreak, days });
  },

  passMidnight(model) {
    const startDate = getModelDate(model);

    while (getModelDate(model) === startDate) {
      model.nowMs += QUARTER_HOUR_MS;
    }
  },

  restart(model, { elapsedHours }) {
    model.nowMs += elapsedHours * HOUR_MS;
  },

  restore(model, { conflictChoice }) {
    for (const [date, day] of Object.entries(model.backup.days)) {
      const localDay = model.days[date];

      if (!localDay) {
        model.days[date] = { ...day };
      } else if (conflictChoice === "imported") {
        localDay.note = day.note ?? localDay.note;
        localDay.outcome = day.outcome;
        localDay.tagIds = day.tagIds.length > 0 ? day.tagIds : localDay.tagIds;
      }
    }

    model.badgeIds.push(...model.backup.badgeIds);
    model.bestStreak = Math.max(model.bestStreak, model.backup.bestStreak);
  },

  setNote(model, { daysAgo, note }) {
    const day = model.days[getModelDate(model, daysAgo)];

    if (day) {
      day.note = note.trim() === "" ? null : note;
    }
  },

  setOutcome(model, { daysAgo, outcome }) {
    const date = getModelDate(model, daysAgo);

    if (isEditable(daysAgo)) {
      model.days[date] = { note: null, tagIds: [], ...model.days[date], outcome };
    }
  },

  setReminderEnabled(model, { isEnabled }) {
    model.isReminderEnabled = isEnabled;
  },

  setReminderTime(model, { time }) {
    model.reminderTime = time;
  },

  setTag(model, { daysAgo, isSelected, tagId }) {
    const day = model.days[getModelDate(model, daysAgo)];

    if (day && isEditable(daysAgo)) {
      const otherIds = day.tagIds.filter((id) => id !== tagId);
      day.tagIds = isSelected ? [...otherIds, tagId].sort() : otherIds;
    }
  },
};

/** now is an ISO instant on a quarter hour. The model starts with a backup of no data. */
export function createModel({ now, timeZone }) {
  return {
    ...createEmptyData(),
    backup: createEmptyData(),
    isReminderEnabled: true,
    nowMs: Date.parse(now),
    timeZone,
  };
}

export function applyModelStep(model, step) {
  TRANSITIONS[step.type](model, step);

  const outcomes = listOutcomes(model);
  model.badgeIds = [...new Set([...model.badgeIds, ...listExpectedBadgeIds(outcomes)])].sort();
  model.bestStreak = Math.max(model.bestStreak, calculateExpectedBestStreak(outcomes));
}

export function getModelDate({ nowMs, timeZone }, daysAgo = 0) {
  return shiftDate(DATE_FORMATS[timeZone].format(nowMs), -daysAgo);
}

export function listModelReminders(model) {
  let startDate = getModelDate(model);

  while (model.days[startDate]) {
    startDate = shiftDate(startDate, 1);
  }

  return model.isReminderEnabled ? [{ startDate, time: model.reminderTime }] : [];
}

function createEmptyData() {
  return { badgeIds: [], bestStreak: 0, days: {}, isReminderEnabled: false, reminderTime: "20:00" };
}

function isEditable(daysAgo) {
  return daysAgo >= 0 && daysAgo <= 6;
}

function listOutcomes(model) {
  const today = getModelDate(model);
  const [firstDate] = [...Object.keys(model.days), today].sort();
  const outcomes = [];

  for (let date = firstDate; date <= today; date = shiftDate(date, 1)) {
    outcomes.push(model.days[date]?.outcome ?? null);
  }

  return outcomes;
}

function shiftDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
