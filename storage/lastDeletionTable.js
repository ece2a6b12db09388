import { selectRows, upsertRows } from "./sqlStatements";

// The only row that exists after "Delete all data". It holds nothing that the user entered.
const TABLE = {
  columns: ["id", "deletedAt", "pendingFileKinds"],
  keyColumn: "id",
  name: "last_deletion",
};

/** Resolves to { deletedAt, pendingFileKinds }, or null when data was never deleted. */
export async function readLastDeletion(connection) {
  const [row] = await selectRows(connection, TABLE, "id");

  if (!row) {
    return null;
  }

  return { deletedAt: row.deletedAt, pendingFileKinds: JSON.parse(row.pendingFileKinds) };
}

export function writeLastDeletion(connection, { deletedAt, pendingFileKinds }) {
  return upsertRows(connection, TABLE, [
    { deletedAt, id: 1, pendingFileKinds: JSON.stringify(pendingFileKinds) },
  ]);
}
