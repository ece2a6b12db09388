import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from "../../constants/limits";

const MAX_QUOTED_LENGTH = 40;

/** A problem with an imported file. Its message is shown to the user. */
export class ImportError extends Error {
  name = "ImportError";
}

export function assertSizeWithinLimit(byteCount) {
  if (byteCount > MAX_IMPORT_MEGABYTES * 1024 * 1024) {
    throw new ImportError(
      `It holds more than ${MAX_IMPORT_MEGABYTES} MB, the most that Lovage can import.`
    );
  }
}

export function assertRowCountWithinLimit(rowCount) {
  if (rowCount > MAX_IMPORT_ROWS) {
    throw new ImportError(
      `It has more than ${MAX_IMPORT_ROWS.toLocaleString("en-US")} rows, the most that Lovage can import.`
    );
  }
}

/** Quotes a value from a file for a message, abbreviating a long one. */
export function quoteValue(value) {
  const text = typeof value === "string" ? value : JSON.stringify(value);

  return text.length > MAX_QUOTED_LENGTH ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${text}”`;
}
