import Papa from "papaparse";
import { MAX_IMPORT_ROWS } from "../../constants/limits";
import { findMaxItem } from "../collections";
import { assertRowCountWithinLimit, ImportError } from "../import/ImportError";
import { parseDateCell } from "./dateCells";

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_ROW_COUNT = 60;
const SAMPLE_TEXT_LENGTH = 100_000;
const MAX_COLUMN_COUNT = 200;
const DATE_HEADER_PATTERN = /date|^\W*(day|datum|data|fecha|time|timestamp|when)$/i;

/**
 * Finds the table of dated rows in CSV text. Returns { columnNames, dateColumn, preambleRows,
 * rows }, where a row is { cells, rowNumber } and rowNumber is the one a spreadsheet shows.
 */
export function parseCsvTable(text) {
  if (text.trim() === "") {
    throw new ImportError("It is empty.");
  }

  // Papa Parse's own guess is misled by title rows and decimal commas; dates are not.
  const { dateColumn, dateCount, delimiter } =
    findMaxItem(
      DELIMITERS.flatMap((candidate) => countDatesByColumn(text, candidate)),
      (layout) => layout.dateCount
    ) ?? {};

  if (!dateCount) {
    throw new ImportError(
      "It has no column of dates beside another column. Write each date in full, like 2027-01-31, and save it as “CSV UTF-8”."
    );
  }

  const allRows = parseRows(text, delimiter);
  const headerIndex = findHeaderIndex(allRows.slice(0, SAMPLE_ROW_COUNT), dateColumn);
  const rows = allRows.slice(headerIndex + 1);
  assertRowCountWithinLimit(rows.length);

  return {
    columnNames: listColumnNames(allRows[headerIndex], rows),
    dateColumn,
    preambleRows: allRows.slice(0, Math.max(headerIndex, 0)),
    rows,
  };
}

/** Returns the text of a cell, which is empty for a null column or a short row. */
export function getCell(row, column) {
  return row.cells[column] ?? "";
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
  }));
}

function parseRows(text, delimiter) {
  const rows = [];
  let rowNumber = 0;

  function addRow({ data, errors }, parser) {
    const cells = data.map((cell) => cell.trim());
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

  // Papa Parse accepts only one kind of line ending per file.
  Papa.parse(text.replace(/\r\n?/g, "\n"), { delimiter, newline: "\n", step: addRow });

  return rows;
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

  if (cells.length > MAX_COLUMN_COUNT) {
    throw new ImportError(
      `It has more than ${MAX_COLUMN_COUNT} columns, the most that Lovage can import.`
    );
  }

  return cells.map((_, index) => headerRow?.cells[index] || `Column ${index + 1}`);
}
