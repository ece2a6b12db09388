import { deleteRows, selectRows } from "./sqlStatements";

// One row per kind of file that "Delete all data" has yet to remove.
const TABLE = { columns: ["fileKind"], keyColumn: "fileKind", name: "pending_deletions" };

export async function readPendingDeletions(connection) {
  const rows = await selectRows(connection, TABLE, "fileKind");

  return rows.map(({ fileKind }) => fileKind);
}

export async function addPendingDeletions(connection, fileKinds) {
  for (const fileKind of fileKinds) {
    await connection.runAsync("INSERT INTO pending_deletions (fileKind) VALUES (?)", [fileKind]);
  }
}

export function removePendingDeletions(connection, fileKinds) {
  return deleteRows(connection, TABLE, fileKinds);
}
