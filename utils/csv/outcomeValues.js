import { CHALLENGING, GOOD } from "../../constants/outcomes";
import { groupItems } from "../collections";
import { foldText } from "../textFolding";
import { getCell } from "./csvTable";
import { isEmptyCell } from "./textCells";

// Includes the values that Daylio, Loop and Way of Life write.
const OUTCOME_PATTERNS = {
  [CHALLENGING]: /^(challenging|c|hard|difficult|tough|bad|awful|no|n|false|red|❌|👎)( day)?$/u,
  [GOOD]: /^(good|g|great|rad|yes|y|true|done|green|yes_manual|✓|✔|✅|👍)( day)?$/u,
};
// Closing punctuation, or the variation selector that keyboards add to an emoji.
const IGNORED_SUFFIX_PATTERN = /(\.|!|\ufe0f)$/;
const BINARY_OUTCOMES = new Map([
  ["0", CHALLENGING],
  ["1", GOOD],
]);

/** Returns the key under which spellings of one value, such as "Good" and "good", are mapped. */
export function getValueKey(cell) {
  return foldText(cell).replace(/\s+/g, " ").replace(IGNORED_SUFFIX_PATTERN, "");
}

/**
 * Returns { key, label, rowCount, suggestedOutcome } for each distinct value of column, the most
 * frequent first. suggestedOutcome is null for a value that is not clearly one or the other.
 */
export function listOutcomeValues(rows, column) {
  const cells = rows.map((row) => getCell(row, column)).filter((cell) => !isEmptyCell(cell));
  const groups = [...groupItems(cells, getValueKey)];
  // On a longer scale, 1 can be the worst rating or the best.
  const isBinary = groups.every(([key]) => BINARY_OUTCOMES.has(key));

  return groups
    .map(([key, groupCells]) => ({
      key,
      label: groupCells[0],
      rowCount: groupCells.length,
      suggestedOutcome: isBinary ? BINARY_OUTCOMES.get(key) : recognizeOutcome(key),
    }))
    .sort((first, second) => second.rowCount - first.rowCount);
}

function recognizeOutcome(key) {
  return (
    Object.keys(OUTCOME_PATTERNS).find((outcome) => OUTCOME_PATTERNS[outcome].test(key)) ?? null
  );
}
