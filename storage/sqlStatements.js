import { splitIntoChunks } from "../utils/collections";

// Keeps a statement well below SQLite's limit of 32,766 bound parameters.
const ROWS_PER_STATEMENT = 500;

// A `table` parameter is { columns, keyColumn, name }. Those identifiers are constants of the
// table modules; row values are always bound as parameters.

/** Inserts rows in batches. A row whose key already exists replaces the stored values. */
export async function upsertRows(connection, { columns, keyColumn, name }, rows) {
  const rowPlaceholders = `(${createPlaceholders(columns)})`;
  const assignments = columns
    .filter((column) => column !== keyColumn)
    .map((column) => `${column} = excluded.${column}`);

  for (const batch of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    await connection.runAsync(
      `INSERT INTO ${name} (${columns.join(", ")})
       VALUES ${batch.map(() => rowPlaceholders).join(", ")}
       ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments.join(", ")}`,
      batch.flatMap((row) => columns.map((column) => row[column]))
    );
  }
}

export async function deleteRows(connection, { keyColumn, name }, keys) {
  for (const batch of splitIntoChunks(keys, ROWS_PER_STATEMENT)) {
    await connection.runAsync(
      `DELETE FROM ${name} WHERE ${keyColumn} IN (${createPlaceholders(batch)})`,
      batch
    );
  }
}

export function selectRows(connection, { columns, name }, orderBy) {
  return connection.getAllAsync(`SELECT ${columns.join(", ")} FROM ${name} ORDER BY ${orderBy}`);
}

function createPlaceholders(values) {
  return values.map(() => "?").join(", ");
}
