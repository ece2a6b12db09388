import { MIGRATIONS } from "../../storage/migrations";

/** The database has the schema version of a later release. */
export const scenario = {
  prepareDatabase: (connection) =>
    connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`),
};
