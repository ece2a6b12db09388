import { parseCsvTable } from "../csv/csvTable";
import { parseBackupFile } from "./backupFile";
import { decodeText } from "./decodeText";
import { assertSizeWithinLimit } from "./importLimits";
import { isZipArchive, parseLoopArchive } from "./loopArchive";

// An object, or an array of objects, arrays, strings or numbers, or an empty one.
const JSON_START_PATTERN = /^\s*(\{|\[\s*([{["\]\d]|$))/;

/**
 * Tells the kind of a file from its bytes, and parses it. Returns { importData } for a backup,
 * { table } for a CSV file and { habits } for a Loop archive. Throws ImportError.
 */
export function parseImportSource(bytes) {
  assertSizeWithinLimit(bytes.length);

  if (isZipArchive(bytes)) {
    return { habits: parseLoopArchive(bytes) };
  }

  const text = decodeText(bytes);

  return JSON_START_PATTERN.test(text)
    ? { importData: parseBackupFile(text) }
    : { table: parseCsvTable(text) };
}
