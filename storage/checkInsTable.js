import { deleteRows, selectRows, upsertRows } from "./sqlStatements";

const TABLE = {
  columns: ["date", "outcome", "note", "createdAt", "updatedAt"],
  keyColumn: "date",
  name: "check_ins",
};

export function readCheckIns(connection) {
  return selectRows(connection, TABLE, "date");
}

export function writeCheckIns(connection, checkIns) {
  return upsertRows(connection, TABLE, checkIns);
}

export function deleteCheckIns(connection, dates) {
  return deleteRows(connection, TABLE, dates);
}
