import { deleteRows, selectRows, upsertRows } from "./sqlStatements";

const TABLE = {
  columns: ["id", "date", "valueKg", "createdAt"],
  keyColumn: "id",
  name: "weight_entries",
};

/** Returns the entries in the order of compareWeightEntries. */
export function readWeightEntries(connection) {
  return selectRows(connection, TABLE, "date, createdAt, id");
}

export function writeWeightEntries(connection, weightEntries) {
  return upsertRows(connection, TABLE, weightEntries);
}

export function deleteWeightEntries(connection, ids) {
  return deleteRows(connection, TABLE, ids);
}
