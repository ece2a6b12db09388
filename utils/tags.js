import { BUILT_IN_TAGS } from "../constants/builtInTags";
import { MAX_TAG_NAME_LENGTH } from "../constants/limits";
import { indexItems, upsertItems } from "./collections";
import { foldText } from "./textFolding";

/** Separates the tags of a day in a spreadsheet, and so cannot be part of a name. */
export const TAG_SEPARATOR = "|";

const DEFAULT_TAGS = BUILT_IN_TAGS.map(({ id, name }) => ({ id, isHidden: false, name }));
const BUILT_IN_TAGS_BY_ID = indexItems(BUILT_IN_TAGS, "id");

/** Returns the built-in tags, overridden and followed by storedTags. */
export function includeBuiltInTags(storedTags) {
  return upsertItems(DEFAULT_TAGS, storedTags, "id");
}

export function normalizeTagName(text) {
  return text.replace(/[\s\0]+/g, " ").trim();
}

/** Parses a typed name for the tag with tagId. Returns { name } or { errorMessage }. */
export function parseTagName(text, tags, tagId) {
  const name = normalizeTagName(text);
  const duplicate = tags.find((tag) => tag.id !== tagId && foldText(tag.name) === foldText(name));

  if (name === "") {
    return { errorMessage: "Enter a name for the tag." };
  }

  if (name.length > MAX_TAG_NAME_LENGTH) {
    return { errorMessage: `Use at most ${MAX_TAG_NAME_LENGTH} characters.` };
  }

  if (name.includes(TAG_SEPARATOR)) {
    return { errorMessage: `A name can’t contain “${TAG_SEPARATOR}”.` };
  }

  if (duplicate) {
    return {
      errorMessage: `You already have a ${duplicate.isHidden ? "hidden tag" : "tag"} called “${duplicate.name}”.`,
    };
  }

  return { name };
}

export function listTagNames({ tagIds }, tags) {
  return tags.filter(({ id }) => tagIds.includes(id)).map(({ name }) => name);
}

/** Returns a Map from the id of each tag that checkIns use to its number of days. */
export function countTagUses(checkIns) {
  const dayCountsByTagId = new Map();

  checkIns.forEach(({ tagIds }) => {
    for (let index = 0; index < tagIds.length; index += 1) {
      const tagId = tagIds[index];
      dayCountsByTagId.set(tagId, (dayCountsByTagId.get(tagId) ?? 0) + 1);
    }
  });

  return dayCountsByTagId;
}

/** Returns up to maxCount of the tags that checkIns use, each with its dayCount, most used first. */
export function listTopTags(checkIns, tags, maxCount) {
  const dayCountsByTagId = countTagUses(checkIns);

  return tags
    .filter(({ id }) => dayCountsByTagId.has(id))
    .map((tag) => ({ ...tag, dayCount: dayCountsByTagId.get(tag.id) }))
    .sort((first, second) => second.dayCount - first.dayCount)
    .slice(0, maxCount);
}

/**
 * Returns the tags to offer for checkIn, each with isSelected: the most used with its outcome
 * first, then the most used overall. Its own tags are not counted, so a tap never reorders them.
 */
export function rankTagsForCheckIn(checkIn, checkIns, tags) {
  const otherCheckIns = checkIns.filter(
    ({ date, tagIds }) => tagIds.length > 0 && date !== checkIn.date
  );
  const totalCounts = countTagUses(otherCheckIns);
  const outcomeCounts = countTagUses(
    otherCheckIns.filter(({ outcome }) => outcome === checkIn.outcome)
  );
  const getOutcomeCount = ({ id }) => outcomeCounts.get(id) ?? 0;
  const getTotalCount = ({ id }) => totalCounts.get(id) ?? 0;
  const isUsualTag = ({ id }) => BUILT_IN_TAGS_BY_ID.get(id)?.usualOutcome === checkIn.outcome;

  return tags
    .map((tag) => ({ ...tag, isSelected: checkIn.tagIds.includes(tag.id) }))
    .filter(({ isHidden, isSelected }) => isSelected || !isHidden)
    .sort(
      (first, second) =>
        getOutcomeCount(second) - getOutcomeCount(first) ||
        getTotalCount(second) - getTotalCount(first) ||
        Number(isUsualTag(second)) - Number(isUsualTag(first))
    );
}
