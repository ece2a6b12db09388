import { findMaxItem } from "../collections";
import { getCell } from "./csvTable";
import { listPlausibleOrders } from "./dateCells";
import { listOutcomeValues } from "./outcomeValues";
import { findPreambleWeightUnit, findWeightUnit } from "./weightCells";

const SAMPLE_ROW_COUNT = 200;
const MAX_OUTCOME_VALUES = 40;

const HEADER_PATTERNS = {
  note: /^(notes?|comments?|journal|memo|remarks?)\b/i,
  outcome: /^(outcome|mood|value|result|status|rating)\b/i,
  tags: /^(tags?|activities|labels?)\b/i,
  time: /^time$/i,
  unit: /^(weight[ _])?units?$/i,
  weight: /^(body[ _]?)?(weight|mass|gewicht|poids|peso|kg|lbs?)(kg|lbs?|[^a-z]|$)/i,
};

// `columns` is { date, note, outcome, tags, weight }: a column index each, or null for none.

export function suggestColumns(table) {
  const weight = findColumn(table, "weight");
  const outcome = findColumn(table, "outcome") ?? findColumnWithOutcomes(table, weight !== null);

  return {
    date: table.dateColumn,
    note: suggestNoteColumn(table, outcome),
    outcome,
    tags: findColumn(table, "tags"),
    weight,
  };
}

/** Way of Life has one note column per habit, called "Notes (habit)". */
export function suggestNoteColumn(table, outcomeColumn) {
  const habitNoteName = `notes (${table.columnNames[outcomeColumn]})`.toLowerCase();
  const index = table.columnNames.findIndex((name) => name.toLowerCase() === habitNoteName);

  return index === -1 ? findColumn(table, "note") : index;
}

/** Returns the index of the column whose header suits role best, or null. */
export function findColumn({ columnNames, dateColumn }, role) {
  const candidates = [...columnNames.keys()].filter(
    (column) => column !== dateColumn && HEADER_PATTERNS[role].test(columnNames[column])
  );

  // The shortest name before any bracket wins: "Weight (kg)" over "Weight trend".
  return (
    findMaxItem(candidates, (column) => -columnNames[column].split(/ ?[([]/)[0].length) ?? null
  );
}

/** Returns what the file says about the chosen columns, and so what remains to be asked. */
export function inspectColumns(table, columns) {
  return {
    dateOrders: listPlausibleOrders(table.rows.map((row) => getCell(row, columns.date))),
    fileWeightUnit: findFileWeightUnit(table, columns.weight),
    outcomeValues: listOutcomeValues(table.rows, columns.outcome),
  };
}

/**
 * Combines the result of inspectColumns with the user's answers, { dateOrder?, outcomesByKey?,
 * weightUnit? }. Returns the mapping that convertTable takes, with an errorMessage while it is
 * incomplete.
 */
export function resolveMapping(columns, inspection, answers = {}) {
  const { dateOrders, fileWeightUnit, outcomeValues } = inspection;
  const mapping = {
    columns,
    dateOrder: dateOrders.find(
      ({ order }) => dateOrders.length === 1 || order === answers.dateOrder
    )?.order,
    hasTooManyValues: outcomeValues.length > MAX_OUTCOME_VALUES,
    outcomesByKey: new Map([
      ...outcomeValues.map(({ key, suggestedOutcome }) => [key, suggestedOutcome]),
      ...(answers.outcomesByKey ?? []),
    ]),
    weightUnit: fileWeightUnit ?? answers.weightUnit,
  };

  return { ...mapping, errorMessage: findMappingError(mapping) };
}

function findMappingError({ columns, dateOrder, hasTooManyValues, weightUnit }) {
  if (columns.outcome === null && columns.weight === null) {
    return "Choose the column that says how each day went, or a weight column.";
  }

  if (hasTooManyValues) {
    return `That outcome column has more than ${MAX_OUTCOME_VALUES} different values. Choose another one.`;
  }

  if (!dateOrder) {
    return "Day and month could be swapped in these dates. Choose how to read them.";
  }

  if (columns.weight !== null && !weightUnit) {
    return "The file doesn’t name its weight unit. Choose kg or lb.";
  }

  return null;
}

function findColumnWithOutcomes({ columnNames, dateColumn, rows }, hasWeightColumn) {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);

  // A scale fills the columns that it does not measure with 0, which is not an outcome.
  function countRecognizedRows(column) {
    return listOutcomeValues(sampleRows, column)
      .filter(
        ({ key, suggestedOutcome }) =>
          suggestedOutcome !== null && !(hasWeightColumn && /^\d$/.test(key))
      )
      .reduce((sum, { rowCount }) => sum + rowCount, 0);
  }

  const candidates = [...columnNames.keys()].filter(
    (column) => column !== dateColumn && !HEADER_PATTERNS.note.test(columnNames[column])
  );
  const column = findMaxItem(candidates, countRecognizedRows);

  return countRecognizedRows(column) > 0 ? column : null;
}

/** A unit can stand in the header, in the cells, in a unit column or on a line above the header. */
function findFileWeightUnit(table, weightColumn) {
  const firstRow = table.rows.find((row) => getCell(row, weightColumn) !== "");

  if (!firstRow) {
    return null;
  }

  const texts = [
    table.columnNames[weightColumn],
    getCell(firstRow, weightColumn),
    getCell(firstRow, findColumn(table, "unit")),
  ];
  const preambleText = table.preambleRows.flatMap(({ cells }) => cells).join(",");

  return texts.map(findWeightUnit).find(Boolean) ?? findPreambleWeightUnit(preambleText);
}
