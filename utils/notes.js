/** Returns text as it is stored: null when blank, and without U+0000, at which SQLite truncates. */
export function normalizeNote(text) {
  const note = text.replaceAll("\0", "");

  return note.trim() === "" ? null : note;
}
