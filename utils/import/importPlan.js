import { groupItems, indexItems } from "../collections";
import { fillMissingDetails } from "../notes";
import { countTagUses, includeBuiltInTags } from "../tags";
import { foldText } from "../textFolding";

/**
 * Compares importData with the store's state. For check-ins and weights, the plan has the records
 * to add and the conflicts, each { imported, local }.
 */
export function planImport(state, importData) {
  const { localIdsByImportedId, savedTags } = matchTags(state, importData.tags);
  const earnedBadges = indexItems(state.earnedBadges, "badgeId");

  return {
    addedBadges: importData.earnedBadges.filter(({ badgeId }) => !earnedBadges.has(badgeId)),
    checkIns: matchCheckIns(state.checkIns, importData.checkIns, localIdsByImportedId),
    raisesBestStreak: importData.maxStreakLength > state.settings.maxStreakLength,
    savedTags,
    weightEntries: matchWeightEntries(state.weightEntries, importData.weightEntries),
  };
}

/** conflictChoice, "local" or "imported", is the version to keep of each conflict. */
export function createImportChangeSet(plan, conflictChoice) {
  function listSavedRecords({ added, conflicts }) {
    return conflictChoice === "imported"
      ? added.concat(conflicts.map(({ imported }) => imported))
      : added;
  }

  return {
    checkIns: { savedRecords: listSavedRecords(plan.checkIns) },
    earnedBadges: { savedRecords: plan.addedBadges },
    tags: { savedRecords: plan.savedTags },
    weightEntries: { savedRecords: listSavedRecords(plan.weightEntries) },
  };
}

export function hasImportChanges(plan, conflictChoice) {
  const changes = Object.values(createImportChangeSet(plan, conflictChoice));

  return plan.raisesBestStreak || changes.some(({ savedRecords }) => savedRecords.length > 0);
}

/**
 * Matches imported tags to local ones by id, then by name. A local tag keeps its name and
 * visibility, unless it is a built-in tag that was never used or changed on this phone.
 */
function matchTags({ checkIns, tags }, importedTags) {
  const dayCountsByTagId = countTagUses(checkIns);
  const defaultTags = indexItems(includeBuiltInTags([]), "id");
  const importedTagsById = indexItems(importedTags, "id");
  const keptTags = tags.filter(
    (tag) =>
      dayCountsByTagId.has(tag.id) ||
      !isSameTag(tag, defaultTags.get(tag.id)) ||
      !importedTagsById.has(tag.id)
  );
  const keptTagsById = indexItems(keptTags, "id");
  const keptTagsByName = new Map(keptTags.map((tag) => [foldText(tag.name), tag]));
  const localIdsByImportedId = new Map();
  const savedTags = [];

  for (const tag of importedTags) {
    const localTag = keptTagsById.get(tag.id) ?? keptTagsByName.get(foldText(tag.name));

    if (localTag) {
      localIdsByImportedId.set(tag.id, localTag.id);
    } else if (!isSameTag(tag, defaultTags.get(tag.id))) {
      savedTags.push(tag);
    }
  }

  return { localIdsByImportedId, savedTags };
}

function isSameTag(tag, otherTag) {
  return tag.name === otherTag?.name && tag.isHidden === otherTag.isHidden;
}

function matchCheckIns(localCheckIns, importedCheckIns, localIdsByImportedId) {
  const localByDate = indexItems(localCheckIns, "date");
  const added = [];
  const conflicts = [];

  for (const checkIn of importedCheckIns) {
    const local = localByDate.get(checkIn.date);
    const tagIds = [...new Set(checkIn.tagIds.map((id) => localIdsByImportedId.get(id) ?? id))];

    if (!local) {
      added.push({ ...checkIn, tagIds });
      continue;
    }

    // An import never erases: where the file has no note or no tags, the local ones stay.
    const imported = fillMissingDetails({ ...checkIn, tagIds }, local);

    if (!hasSameContent(local, imported)) {
      conflicts.push({ imported, local });
    }
  }

  return { added, conflicts };
}

function hasSameContent(first, second) {
  return (
    first.outcome === second.outcome &&
    first.note?.trim() === second.note?.trim() &&
    first.tagIds.length === second.tagIds.length &&
    first.tagIds.every((id) => second.tagIds.includes(id))
  );
}

/** Matches by id, then one to one by date and value, because a spreadsheet has no ids. */
function matchWeightEntries(localEntries, importedEntries) {
  const localById = indexItems(localEntries, "id");
  const importedById = indexItems(importedEntries, "id");
  const unmatchedByContent = groupItems(
    localEntries.filter(({ id }) => !importedById.has(id)),
    getWeightContent
  );
  const added = [];
  const conflicts = [];

  for (const imported of importedEntries) {
    const content = getWeightContent(imported);
    const local = localById.get(imported.id) ?? unmatchedByContent.get(content)?.pop();

    if (!local) {
      added.push(imported);
    } else if (getWeightContent(local) !== content) {
      conflicts.push({ imported, local });
    }
  }

  return { added, conflicts };
}

function getWeightContent({ date, valueKg }) {
  return `${date} ${valueKg}`;
}
