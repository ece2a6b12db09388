import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from "../../constants/limits";
import { ImportError } from "./ImportError";

export function assertSizeWithinLimit(byteCount) {
  if (byteCount > MAX_IMPORT_BYTES) {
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
