import { unzipSync } from "fflate";
import Papa from "papaparse";
import { parseCsvTable } from "../csv/csvTable";
import { decodeText } from "./decodeText";
import { ImportError } from "./ImportError";
import { assertSizeWithinLimit } from "./importLimits";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const HABITS_PATH_PATTERN = /(^|\/)Habits\.csv$/;
// Directory names lose non-ASCII characters, so a habit is identified by its position.
const CHECKMARKS_PATH_PATTERN = /(?:^|\/)(\d{3,})(?: [^/]*)?\/Checkmarks\.csv$/;

// Before version 2.3.1, Loop wrote numbers, and in version 1.8 a 0 also meant an unlogged day.
const VALUE_NAMES_BY_CODE = new Map([
  ["-1", "UNKNOWN"],
  ["0", "NO or not logged"],
  ["1", "YES_AUTO"],
  ["2", "YES_MANUAL"],
  ["3", "SKIP"],
]);

export function isZipArchive(bytes) {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Returns { bytes, name, position } for each yes/no habit in an export of Loop Habit Tracker. */
export function parseLoopArchive(archiveBytes) {
  const files = Object.entries(extractCsvFiles(archiveBytes));
  const [, habitsBytes] = files.find(([path]) => HABITS_PATH_PATTERN.test(path)) ?? [];

  if (!habitsBytes) {
    throw new ImportError(
      "It isn’t an export from Loop Habit Tracker. If it’s an Excel or Numbers file, save it as “CSV UTF-8” and try again."
    );
  }

  const bytesByPosition = new Map(
    files.map(([path, bytes]) => [Number(CHECKMARKS_PATH_PATTERN.exec(path)?.[1] ?? -1), bytes])
  );
  const habits = Papa.parse(decodeText(habitsBytes), {
    delimiter: ",",
    header: true,
    skipEmptyLines: true,
  })
    .data.filter((row) => row.Type !== "NUMERICAL")
    .map((row) => ({
      bytes: bytesByPosition.get(Number(row.Position)),
      name: row.Name,
      position: row.Position,
    }))
    .filter(({ bytes, name }) => bytes && name);

  if (habits.length === 0) {
    throw new ImportError("This Loop export has no yes-or-no habits.");
  }

  return habits;
}

/** Returns the table of one result of parseLoopArchive. */
export function parseLoopHabit({ bytes, name }) {
  const text = decodeText(bytes);

  if (!/\d/.test(text)) {
    throw new ImportError(`The habit “${name}” has no entries.`);
  }

  const table = parseCsvTable(text);
  const rows = table.rows.map(({ cells: [date, value, ...otherCells], rowNumber }) => ({
    cells: [date, VALUE_NAMES_BY_CODE.get(value) ?? value, ...otherCells],
    rowNumber,
  }));

  return { ...table, rows };
}

function extractCsvFiles(archiveBytes) {
  let uncompressedSize = 0;

  function selectFile({ name, originalSize }) {
    uncompressedSize += originalSize;
    assertSizeWithinLimit(uncompressedSize);

    return HABITS_PATH_PATTERN.test(name) || CHECKMARKS_PATH_PATTERN.test(name);
  }

  try {
    return unzipSync(archiveBytes, { filter: selectFile });
  } catch (error) {
    throw error instanceof ImportError
      ? error
      : new ImportError("This zip file is incomplete or damaged.");
  }
}
