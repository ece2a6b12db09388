// A change set has { removedKeys?, savedRecords } for each key of COLLECTIONS.

import { indexItems, upsertItems } from "../collections";
import { compareStrings } from "../ordering";
import { countTagUses } from "../tags";
import { compareWeightEntries } from "../weightSummary";

/** The store's arrays of records. getVersion changes whenever the user edits a record. */
export const COLLECTIONS = {
  checkIns: {
    compareRecords: (first, second) => compareStrings(first.date, second.date),
    getVersion: ({ outcome, updatedAt }) => `${updatedAt} ${outcome}`,
    keyName: "date",
  },
  earnedBadges: { getVersion: ({ earnedAt }) => earnedAt, keyName: "badgeId" },
  tags: { getVersion: ({ isHidden, name }) => `${isHidden} ${name}`, keyName: "id" },
  weightEntries: {
    compareRecords: compareWeightEntries,
    getVersion: ({ date, valueKg }) => `${date} ${valueKg}`,
    keyName: "id",
  },
};

/** Returns the collections of state after changeSet. */
export function applyChangeSet(state, changeSet) {
  return mapCollections((name, { compareRecords, keyName }) => {
    const removedKeys = new Set(changeSet[name].removedKeys);
    const keptRecords = state[name].filter((record) => !removedKeys.has(record[keyName]));
    const records = upsertItems(keptRecords, changeSet[name].savedRecords, keyName);

    return compareRecords ? records.sort(compareRecords) : records;
  });
}

/** Lists { key, previousRecord, version } for each record that nextState adds or replaces. */
export function createUndoLog(previousState, nextState) {
  const entries = mapCollections((name, { getVersion, keyName }) => {
    const previousRecords = indexItems(previousState[name], keyName);

    return nextState[name]
      .filter((record) => record !== previousRecords.get(record[keyName]))
      .map((record) => ({
        key: record[keyName],
        previousRecord: previousRecords.get(record[keyName]),
        version: getVersion(record),
      }));
  });

  return { entries, maxStreakLength: previousState.settings.maxStreakLength };
}

/** Returns the change set that reverts undoLog, except for records edited or deleted since. */
export function planUndo(state, undoLog) {
  const changeSet = mapCollections((name, { getVersion, keyName }) => {
    const records = indexItems(state[name], keyName);
    const uneditedEntries = undoLog.entries[name].filter(
      ({ key, version }) => records.has(key) && getVersion(records.get(key)) === version
    );

    return {
      removedKeys: uneditedEntries
        .filter(({ previousRecord }) => !previousRecord)
        .map(({ key }) => key),
      savedRecords: uneditedEntries.map(({ previousRecord }) => previousRecord).filter(Boolean),
    };
  });

  // A tag that a remaining check-in uses stays, under the name it had when it was chosen.
  const remainingTagUses = countTagUses(applyChangeSet(state, changeSet).checkIns);
  changeSet.tags.removedKeys = changeSet.tags.removedKeys.filter((id) => !remainingTagUses.has(id));
  changeSet.tags.savedRecords = changeSet.tags.savedRecords.filter(
    ({ id }) => !remainingTagUses.has(id)
  );

  return changeSet;
}

function mapCollections(getValue) {
  return Object.fromEntries(
    Object.entries(COLLECTIONS).map(([name, collection]) => [name, getValue(name, collection)])
  );
}
