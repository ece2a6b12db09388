/** Returns text as it is stored: null when blank, and without U+0000, at which SQLite truncates. */
export function normalizeNote(text) {
  const note = text.replaceAll("\0", "");

  return note.trim() === "" ? null : note;
}

/** Returns checkIn with the note and the tags of source where it has none of its own. */
export function fillMissingDetails(checkIn, source) {
  return {
    ...checkIn,
    note: checkIn.note ?? source.note,
    tagIds: checkIn.tagIds.length > 0 ? checkIn.tagIds : source.tagIds,
  };
}
