import { deleteRows, upsertRows } from "./sqlStatements";

const ROW_ID = 1;
const TABLE = {
  columns: ["id", "fileName", "importedOn", "undoLog"],
  keyColumn: "id",
  name: "last_import",
};

/** Resolves to { fileName, importedOn }, or null. The undo log is large, and is read on demand. */
export function readLastImport(connection) {
  return connection.getFirstAsync("SELECT fileName, importedOn FROM last_import");
}

export async function readUndoLog(connection) {
  const row = await connection.getFirstAsync("SELECT undoLog FROM last_import");

  return row && JSON.parse(row.undoLog);
}

export function writeLastImport(connection, lastImport, undoLog) {
  return upsertRows(connection, TABLE, [
    { ...lastImport, id: ROW_ID, undoLog: JSON.stringify(undoLog) },
  ]);
}

export function deleteLastImport(connection) {
  return deleteRows(connection, TABLE, [ROW_ID]);
}
