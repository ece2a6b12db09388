import { normalizeNote } from "../notes";
import { normalizeTagName, TAG_SEPARATOR } from "../tags";

/** Text that a spreadsheet would run as a formula, including such text that is already escaped. */
export const FORMULA_PATTERN = /^'*\s*[=+\-@]/;

// Way of Life writes this in every empty cell.
const EMPTY_CELL_MARKER = "-";

export function isEmptyCell(cell) {
  return cell === "" || cell === EMPTY_CELL_MARKER;
}

/** Returns the note in cell, at its full length, or null. */
export function parseNoteCell(cell) {
  return isEmptyCell(cell) ? null : normalizeNote(unescapeFormula(cell));
}

/** Returns the tag names in cell, which are separated by "|" or else by commas or semicolons. */
export function parseTagsCell(cell) {
  const text = isEmptyCell(cell) ? "" : unescapeFormula(cell);

  return text
    .split(text.includes(TAG_SEPARATOR) ? TAG_SEPARATOR : /[,;]/)
    .map(normalizeTagName)
    .filter(Boolean);
}

/** The inverse of parseTagsCell. A trailing separator keeps a lone name with a comma in one piece. */
export function formatTagsCell(names) {
  const text = names.join(` ${TAG_SEPARATOR} `);

  return names.length === 1 && /[,;]/.test(text) ? `${text} ${TAG_SEPARATOR}` : text;
}

/** Cuts text to maxLength code units without splitting a surrogate pair. */
export function truncateText(text, maxLength) {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, "");
}

function unescapeFormula(cell) {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
