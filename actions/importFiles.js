import { convertTable } from "../utils/csv/tableConversion";
import { ImportError } from "../utils/import/ImportError";
import { assertSizeWithinLimit } from "../utils/import/importLimits";
import { parseImportSource } from "../utils/import/importSource";
import { recordFailure } from "./failures";

// A file is { name, readBytes, size }.

/** Opens the file picker, and hands the chosen file to the import screen. Resolves to the file. */
export async function pickImportFile(services) {
  const file = await services.filePicker.pickFile();

  if (file) {
    setImportFile(services, file);
  }

  return file;
}

export function setImportFile({ createId, store }, file) {
  store.setState({ importFile: { ...file, id: createId() } });
}

/** Releases the file with fileId, unless another one has replaced it. */
export function clearImportFile({ store }, fileId) {
  if (store.getState().importFile?.id === fileId) {
    store.setState({ importFile: null });
  }
}

/** Resolves to the result of parseImportSource, or to { errorMessage }. Stores nothing. */
export async function readImportFile(services, file) {
  try {
    assertSizeWithinLimit(file.size);

    return parseImportSource(await file.readBytes());
  } catch (error) {
    return describeImportFailure(services, error);
  }
}

/** Returns the result of convertTable, or { errorMessage }. Stores nothing. */
export function convertImportTable(services, { mapping, table }) {
  const { clock, createId, store } = services;

  try {
    return convertTable(table, mapping, {
      createId,
      tags: store.getState().tags,
      timestamp: clock.getTimestamp(),
      today: clock.getToday(),
      toLocalTime: clock.createLocalTimeConverter(),
    });
  } catch (error) {
    return describeImportFailure(services, error);
  }
}

export function describeImportFailure(services, error) {
  if (error instanceof ImportError) {
    return { errorMessage: error.message };
  }

  recordFailure(services, "import-failed", error);

  return { errorMessage: "It couldn’t be read. If it’s in a cloud folder, download it first." };
}
