import { includeBuiltInTags } from "../utils/tags";
import { deleteRows, selectRows, upsertRows } from "./sqlStatements";

// A built-in tag has a row only after it has been renamed or hidden.
const TABLE = { columns: ["id", "name", "isHidden"], keyColumn: "id", name: "tags" };

/** Returns the built-in tags, followed by the custom tags in order of creation. */
export async function readTags(connection) {
  const rows = await selectRows(connection, TABLE, "rowid");

  return includeBuiltInTags(rows.map((row) => ({ ...row, isHidden: row.isHidden === 1 })));
}

export function deleteTags(connection, ids) {
  return deleteRows(connection, TABLE, ids);
}

export function writeTags(connection, tags) {
  return upsertRows(connection, TABLE, tags);
}
