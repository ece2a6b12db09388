import { ImportError } from "./ImportError";

export function decodeText(bytes) {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(
      "It isn’t UTF-8 text. If it’s a spreadsheet, save it as “CSV UTF-8” and try again."
    );
  }
}
