import Papa from "papaparse";
import { MAX_IMPORT_ROWS } from "../../constants/limits";
import { findMaxItem } from "../collections";
import { ImportError } from "../import/ImportError";
import { assertRowCountWithinLimit } from "../import/importLimits";
import { parseDateCell } from "./dateCells";

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_ROW_COUNT = 60;
const SAMPLE_TEXT_LENGTH = 100_000;
const MAX_COLUMN_COUNT = 200;
const DATE_HEADER_PATTERN = /(?<!up)date|^\W*(day|datum|data|fecha|time|timestamp|when)$/i;

/**
 * Finds the table of dated rows in CSV text. Returns { columnNames, dateColumn, delimiter,
 * preambleRows, rows }. A row is { cells, rowNumber }, with the number that a spreadsheet shows.
 */
export function parseCsvTable(fileText) {
  // Papa Parse accepts only one kind of line ending per file.
  const text = fileText.replace(/\r\n?/g, "\n");
  const { dateColumn, delimiter } = detectLayout(text);
  const allRows = parseRows(text, delimiter);
  const headerIndex = findHeaderIndex(allRows.slice(0, SAMPLE_ROW_COUNT), dateColumn);
  const rows = allRows.slice(headerIndex + 1);
  assertRowCountWithinLimit(rows.length);
  const columnNames = listColumnNames(allRows[headerIndex], rows);

  return {
    columnNames,
    dateColumn: preferNamedDateColumn(dateColumn, columnNames, rows.slice(0, SAMPLE_ROW_COUNT)),
    delimiter,
    preambleRows: allRows.slice(0, Math.max(headerIndex, 0)),
    rows,
  };
}

/** Returns the trimmed text of a cell, which is empty for a null column or a short row. */
export function getCell(row, column) {
  return getUntrimmedCell(row, column).trim();
}

/** Like getCell, but keeps the whitespace of a quoted cell. */
export function getUntrimmedCell(row, column) {
  return row.cells[column] ?? "";
}

export function getDefaultColumnName(column) {
  return `Column ${column + 1}`;
}

// Papa Parse's own guess of the delimiter is misled by title rows and decimal commas; dates are not.
function detectLayout(text) {
  const layouts = DELIMITERS.flatMap((delimiter) => countDatesByColumn(text, delimiter)).filter(
    ({ dateCount }) => dateCount > 0
  );

  if (layouts.length === 0) {
    throw new ImportError(describeUndatedText(text.trim()));
  }

  return findMaxItem(layouts, ({ dateCount, splitRowCount }) => dateCount + splitRowCount);
}

function describeUndatedText(text) {
  if (text === "") {
    return "It is empty.";
  }

  return text.includes("\n")
    ? "It has no column of dates beside another column. Write each date in full, like 2027-01-31, and save it as “CSV UTF-8”."
    : "It has no column of dates: there is nothing under its first row.";
}

/** Of several columns that hold dates, returns one whose header says so, or else dateColumn. */
function preferNamedDateColumn(dateColumn, columnNames, sampleRows) {
  const namedColumn = [dateColumn, ...columnNames.keys()].find(
    (column) =>
      DATE_HEADER_PATTERN.test(columnNames[column]) &&
      sampleRows.some((row) => parseDateCell(getCell(row, column)))
  );

  return namedColumn ?? dateColumn;
}

function countDatesByColumn(text, delimiter) {
  const sampleRows = Papa.parse(text.slice(0, SAMPLE_TEXT_LENGTH), {
    delimiter,
    skipEmptyLines: "greedy",
  })
    .data.slice(0, SAMPLE_ROW_COUNT)
    .filter((cells) => cells.length > 1);
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.max(0, ...sampleRows.map((cells) => cells.length))
  );

  return Array.from({ length: columnCount }, (_, dateColumn) => ({
    dateColumn,
    dateCount: sampleRows.filter((cells) => parseDateCell(cells[dateColumn]?.trim() ?? "")).length,
    delimiter,
    splitRowCount: sampleRows.length,
  }));
}

function parseRows(text, delimiter) {
  const rows = [];
  let rowNumber = 0;
  let rowStartIndex = 0;

  function addRow({ data, errors, meta }, parser) {
    assertColumnCountWithinLimit(data.length);
    const rowText = text.slice(rowStartIndex, meta.cursor);
    const cells = data.map((cell) => trimUnquotedCell(cell, rowText));
    rowStartIndex = meta.cursor;
    rowNumber += 1;

    if (errors.length > 0) {
      throw new ImportError(
        `Row ${rowNumber} has a quotation mark that isn’t closed at the end of its cell.`
      );
    }

    if (cells.some(Boolean)) {
      rows.push({ cells, rowNumber });
    }

    if (rows.length > MAX_IMPORT_ROWS + SAMPLE_ROW_COUNT) {
      parser.abort();
    }
  }

  Papa.parse(text, { delimiter, newline: "\n", step: addRow });

  return rows;
}

function assertColumnCountWithinLimit(columnCount) {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new ImportError(
      `It has more than ${MAX_COLUMN_COUNT} columns, the most that Lovage can import.`
    );
  }
}

function trimUnquotedCell(cell, rowText) {
  const trimmedCell = cell.trim();
  const isPadded = trimmedCell !== cell && trimmedCell !== "";

  return isPadded && rowText.includes(`"${cell.replaceAll('"', '""')}"`) ? cell : trimmedCell;
}

/** Returns the index of the header among sampleRows, or -1 when the table has none. */
function findHeaderIndex(sampleRows, dateColumn) {
  const isDated = (row) => parseDateCell(getCell(row, dateColumn)) !== null;
  const isHeaderCandidate = (row) =>
    row.cells.filter(Boolean).length > 1 && !/\d/.test(getCell(row, dateColumn));
  const isNamedHeader = (row) =>
    isHeaderCandidate(row) && DATE_HEADER_PATTERN.test(getCell(row, dateColumn));

  // A title can hold a date too, so the data starts at the first date after a named header.
  const namedHeaderIndex = sampleRows.findIndex(isNamedHeader);
  const dataIndex = sampleRows.findIndex((row, index) => index > namedHeaderIndex && isDated(row));
  const leadingRows = sampleRows.slice(0, Math.max(dataIndex, 0));

  return leadingRows.findLastIndex(namedHeaderIndex === -1 ? isHeaderCandidate : isNamedHeader);
}

function listColumnNames(headerRow, rows) {
  const { cells } = headerRow ?? findMaxItem(rows, (row) => row.cells.length);

  return cells.map(
    (_, index) => headerRow?.cells[index].normalize("NFKC").trim() || getDefaultColumnName(index)
  );
}
