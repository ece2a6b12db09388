import { findMaxItem, groupItems } from "../collections";
import { quoteValue } from "../textFormats";
import { getCell, getDefaultColumnName } from "./csvTable";

const DECIMAL_COMMA_PATTERN = /^\d+,\d{1,2}$/;

/**
 * An unquoted delimiter inside a value moves the rest of its row to the right. Returns a function
 * that gives the skipReason for such a row, or null.
 */
export function createShiftDetector({ columnNames, delimiter, rows }, columns) {
  const { note, tags, weight } = columns;
  // Some apps end every row except the header with a delimiter.
  const expectedCellCount = Math.max(columnNames.length, findModalCellCount(rows));
  const isWeightFollowedByText =
    [note, tags].includes(weight + 1) ||
    columnNames[weight + 1] === getDefaultColumnName(weight + 1);

  return function describeShift(row) {
    const isTooLong = row.cells.length > expectedCellCount;
    const hasExtraValue = row.cells.slice(columnNames.length).some(Boolean);

    if (weight !== null && (row.cells.length > columnNames.length || isWeightFollowedByText)) {
      const joinedText = getCell(row, weight) + delimiter + getCell(row, weight + 1);

      if (DECIMAL_COMMA_PATTERN.test(joinedText)) {
        return `The comma in ${quoteValue(joinedText)} splits it into two cells. Write it with a point`;
      }
    }

    if (hasExtraValue || (isTooLong && note !== null && getCell(row, note + 1) !== "")) {
      return "It has more cells than the header";
    }

    return null;
  };
}

function findModalCellCount(rows) {
  const groups = [...groupItems(rows, ({ cells }) => cells.length)];
  const [cellCount = 0] = findMaxItem(groups, ([, group]) => group.length) ?? [];

  return cellCount;
}
