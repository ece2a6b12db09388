import { deleteRows, selectRows, upsertRows } from "./sqlStatements";

const TABLE = {
  columns: ["date", "outcome", "note", "tagIds", "createdAt", "updatedAt"],
  keyColumn: "date",
  name: "check_ins",
};

export async function readCheckIns(connection) {
  const rows = await selectRows(connection, TABLE, "date");

  return rows.map((row) => ({ ...row, tagIds: JSON.parse(row.tagIds) }));
}

export function writeCheckIns(connection, checkIns) {
  const rows = checkIns.map((checkIn) => ({ ...checkIn, tagIds: JSON.stringify(checkIn.tagIds) }));

  return upsertRows(connection, TABLE, rows);
}

export function deleteCheckIns(connection, dates) {
  return deleteRows(connection, TABLE, dates);
}
