import { randomUUID } from "node:crypto";
import { strToU8 } from "fflate";
import { createClock } from "../platform/clock";
import { inspectColumns, resolveMapping, suggestColumns } from "../utils/csv/columnMapping";
import { convertTable } from "../utils/csv/tableConversion";
import { ImportError } from "../utils/import/ImportError";
import { parseImportSource } from "../utils/import/importSource";
import { listTagNames } from "../utils/tags";

const CONTEXT = {
  createId: randomUUID,
  tags: [],
  timestamp: "2027-01-21T20:00:00.000Z",
  today: "2027-01-21",
  toLocalTime: createClock({ getTimeZone: () => "America/New_York" }).createLocalTimeConverter(),
};

/** Converts table with the suggested columns, in New York. Returns each record as a tuple. */
export function importTable(table, answers) {
  const columns = suggestColumns(table);
  const mapping = resolveMapping(columns, inspectColumns(table, columns), answers);

  if (mapping.errorMessage) {
    throw new ImportError(mapping.errorMessage);
  }

  const { importData, report } = convertTable(table, mapping, CONTEXT);

  return {
    checkIns: importData.checkIns.map((checkIn) => [
      checkIn.date,
      checkIn.outcome,
      checkIn.note,
      listTagNames(checkIn, importData.tags),
    ]),
    skippedRows: report.skippedRows.map(({ rowNumber, skipReason }) => [rowNumber, skipReason]),
    weights: importData.weightEntries.map(({ date, valueKg }) => [date, valueKg]),
  };
}

export function importCsv(text, answers) {
  return importTable(parseImportSource(strToU8(text)).table, answers);
}
