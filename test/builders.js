import { getPeriodStartDate, listDates } from "../utils/localDates";

/** Returns a complete check-in record. Every check-in in a test is built here. */
export function createCheckIn({ date, ...fields }) {
  const timestamp = `${date}T12:00:00.000Z`;

  return {
    createdAt: timestamp,
    date,
    note: null,
    outcome: "good",
    tagIds: [],
    updatedAt: timestamp,
    ...fields,
  };
}

/** Returns check-ins, sorted by date, from an object such as { "2027-01-06": "good" }. */
export function createCheckIns(outcomesByDate) {
  return Object.keys(outcomesByDate)
    .sort()
    .map((date) => createCheckIn({ date, outcome: outcomesByDate[date] }));
}

/** Returns check-ins on the dayCount consecutive dates that end with endDate. */
export function createConsecutiveCheckIns(dayCount, endDate, outcome = "good") {
  return listDates(getPeriodStartDate(endDate, dayCount), endDate).map((date) =>
    createCheckIn({ date, outcome })
  );
}

export function createTag({ name, ...fields }) {
  return { id: name.toLowerCase(), isHidden: false, name, ...fields };
}

export function createEarnedBadge(badgeId, earnedOnDate) {
  return { badgeId, earnedAt: `${earnedOnDate}T12:00:00.000Z`, earnedOnDate };
}

export function createWeightEntry({ date, ...fields }) {
  return { createdAt: `${date}T12:00:00.000Z`, date, id: `entry-${date}`, valueKg: 70, ...fields };
}

/** Returns weight entries, sorted by date, from an object such as { "2027-01-06": 68.5 }. */
export function createWeightEntries(kilogramsByDate) {
  return Object.keys(kilogramsByDate)
    .sort()
    .map((date) => createWeightEntry({ date, valueKg: kilogramsByDate[date] }));
}
