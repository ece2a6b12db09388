import { foldText } from "./textFolding";

/** Returns { checkIn, searchText } for each check-in with a note or a tag, newest first. */
export function buildNoteIndex(checkIns, tags) {
  const foldedTagNames = new Map(tags.map(({ id, name }) => [id, foldText(name)]));

  return checkIns
    .filter(({ note, tagIds }) => note !== null || tagIds.length > 0)
    .reverse()
    .map((checkIn) => ({
      checkIn,
      searchText: [
        foldText(checkIn.note ?? ""),
        ...checkIn.tagIds.map((id) => foldedTagNames.get(id)),
      ].join(" "),
    }));
}

/**
 * Returns the check-ins of noteIndex that contain every word of query, have every one of tagIds
 * and, unless outcome is null, have that outcome.
 */
export function searchNotes(noteIndex, { outcome, query, tagIds }) {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  let entries = noteIndex;

  if (outcome !== null) {
    entries = entries.filter(({ checkIn }) => checkIn.outcome === outcome);
  }

  for (const tagId of tagIds) {
    entries = entries.filter(({ checkIn }) => checkIn.tagIds.includes(tagId));
  }

  for (const word of words) {
    entries = entries.filter(({ searchText }) => searchText.includes(word));
  }

  return entries.map(({ checkIn }) => checkIn);
}
