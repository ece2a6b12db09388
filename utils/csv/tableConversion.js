import { addDays } from "../localDates";
import { compareStrings } from "../ordering";
import { quoteValue } from "../textFormats";
import { convertCheckInRows, MISSING_OUTCOME_REASON } from "./checkInRows";
import { findColumn } from "./columnMapping";
import { getCell } from "./csvTable";
import { parseDateCell, parseTimeCell } from "./dateCells";
import { createShiftDetector } from "./shiftedCells";
import { isEmptyCell } from "./textCells";
import { findWeightUnit, parseWeightCell } from "./weightCells";

const MIDNIGHT = "00:00:00";

/**
 * Converts table under a complete mapping. context is { createId, tags, timestamp, toLocalTime,
 * today }. Returns importData, and a report of everything that it leaves out or changes.
 */
export function convertTable(table, mapping, context) {
  const rows = table.rows.map(createRowReader(table, mapping, context));
  const datedRows = rows
    .filter(({ skipReason }) => !skipReason)
    .sort(
      (first, second) =>
        compareStrings(first.date, second.date) ||
        compareStrings(first.time, second.time) ||
        first.rowNumber - second.rowNumber
    );
  const checkIns = convertCheckInRows(datedRows, table, mapping, context);
  const weights = convertWeightRows(datedRows, table, mapping, context);
  const skippedRows = [
    ...listDatedPreambleRows(table, mapping),
    ...rows.filter(({ skipReason }) => skipReason),
    ...checkIns.skippedRows,
    ...weights.skippedRows,
  ];
  const usedColumns = [
    ...checkIns.usedColumns,
    mapping.columns.date,
    mapping.columns.weight,
    findColumn(table, "time"),
    findColumn(table, "unit"),
  ];

  return {
    importData: {
      checkIns: checkIns.records,
      earnedBadges: [],
      maxStreakLength: 0,
      settings: {},
      tags: checkIns.newTags,
      weightEntries: weights.records,
    },
    report: {
      repeatedDates: checkIns.repeatedDates,
      shortenedNotes: checkIns.shortenedNotes,
      shortenedTagNames: checkIns.shortenedTagNames,
      skippedRows: skippedRows
        .map(({ rowNumber, skipReason }) => ({ rowNumber, skipReason }))
        .sort((first, second) => first.rowNumber - second.rowNumber),
      unusedColumnNames: table.columnNames.filter(
        (_, column) =>
          !usedColumns.includes(column) && table.rows.some((row) => getCell(row, column) !== "")
      ),
    },
  };
}

/** Returns a function that adds to a row either its local { date, time } or a skipReason. */
function createRowReader(table, { columns, dateOrder }, { today, toLocalTime }) {
  const timeColumn = findColumn(table, "time");
  const describeShift = createShiftDetector(table, columns);
  // A column in which every timestamp is midnight UTC holds plain dates.
  const hasInstants = table.rows.some((row) => hasUtcTimeOfDay(getCell(row, columns.date)));
  // After westward travel, an exported check-in can be one day ahead.
  const maxDate = addDays(today, 1);

  return function readRow(row) {
    const dateText = getCell(row, columns.date);
    const localTime = readLocalTime(dateText, { dateOrder, hasInstants, toLocalTime });

    if (!localTime) {
      return { ...row, skipReason: describeUnreadableDate(dateText) };
    }

    if (localTime.date > maxDate) {
      return { ...row, skipReason: `${quoteValue(dateText)} is in the future` };
    }

    const shiftReason = describeShift(row);

    if (shiftReason) {
      return { ...row, skipReason: shiftReason };
    }

    if (isEmptyCell(getCell(row, columns.outcome)) && isEmptyCell(getCell(row, columns.weight))) {
      return { ...row, skipReason: describeMissingValue(row, columns) };
    }

    return {
      ...row,
      date: localTime.date,
      time: parseTimeCell(getCell(row, timeColumn))?.time ?? localTime.time ?? MIDNIGHT,
    };
  };
}

function describeUnreadableDate(text) {
  if (text === "") {
    return "It has no date";
  }

  return parseDateCell(text)
    ? `${quoteValue(text)} has its day and month in another order`
    : `${quoteValue(text)} isn’t a date`;
}

function describeMissingValue(row, { note, tags }) {
  return isEmptyCell(getCell(row, note)) && isEmptyCell(getCell(row, tags))
    ? "It has no value"
    : MISSING_OUTCOME_REASON;
}

function hasUtcTimeOfDay(text) {
  const { isUtc = false, time } = parseTimeCell(text) ?? {};

  return isUtc && time !== MIDNIGHT;
}

function readLocalTime(text, { dateOrder, hasInstants, toLocalTime }) {
  const cell = parseDateCell(text);
  const date = cell?.datesByOrder[dateOrder];

  if (!date) {
    return null;
  }

  if (!cell.isUtc || !hasInstants) {
    return { date, time: cell.time };
  }

  const localTime = toLocalTime(new Date(`${date}T${cell.time}Z`));

  return { date: localTime.date, time: `${localTime.time}:${cell.time.slice(-2)}` };
}

function listDatedPreambleRows({ preambleRows }, { columns }) {
  return preambleRows
    .filter((row) => parseDateCell(getCell(row, columns.date)))
    .map((row) => ({ ...row, skipReason: "It is above the header" }));
}

function convertWeightRows(datedRows, table, { columns, weightUnit }, { createId }) {
  const unitColumn = findColumn(table, "unit");
  const rows = datedRows
    .filter((row) => !isEmptyCell(getCell(row, columns.weight)))
    .map((row) => {
      const unitText = getCell(row, unitColumn);

      return {
        ...row,
        ...parseWeightCell(
          getCell(row, columns.weight),
          unitText ? findWeightUnit(unitText) : weightUnit
        ),
      };
    });

  return {
    records: rows
      .filter(({ skipReason }) => !skipReason)
      .map(({ date, time, valueKg }, index) => ({
        // createdAt orders the entries of one date, so index milliseconds break its ties.
        createdAt: new Date(Date.parse(`${date}T${time}Z`) + index).toISOString(),
        date,
        id: createId(),
        valueKg,
      })),
    skippedRows: rows.filter(({ skipReason }) => skipReason),
  };
}
