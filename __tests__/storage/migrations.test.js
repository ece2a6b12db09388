import { migrateDatabase, MIGRATIONS, NewerSchemaError } from "../../storage/migrations";
import {
  createEmptyConnection,
  createMigratedConnection,
  failStatements,
  recordStatements,
} from "../../test/database";

test("migrates an empty database to the latest version", async () => {
  const connection = createEmptyConnection();

  await migrateDatabase(connection);

  expect(await connection.getFirstAsync("PRAGMA user_version")).toEqual({
    user_version: MIGRATIONS.length,
  });
});

test("only reads the version of a current database", async () => {
  const connection = await createMigratedConnection();
  const statements = recordStatements(connection);

  await migrateDatabase(connection);

  expect(statements).toEqual(["PRAGMA user_version"]);
});

test("rejects a newer schema and leaves its bytes unchanged", async () => {
  const connection = await createMigratedConnection();
  await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const originalBytes = await connection.serializeAsync();

  await expect(migrateDatabase(connection)).rejects.toThrow(NewerSchemaError);

  expect(await connection.serializeAsync()).toEqual(originalBytes);
});

test("leaves the bytes unchanged when the last statement of a migration fails", async () => {
  const connection = createEmptyConnection();
  await connection.execAsync("CREATE TABLE existing_rows AS SELECT 1 AS value");
  const originalBytes = await connection.serializeAsync();
  failStatements(connection, /PRAGMA user_version =/);

  await expect(migrateDatabase(connection)).rejects.toThrow("disk is full");

  expect(await connection.serializeAsync()).toEqual(originalBytes);
});
