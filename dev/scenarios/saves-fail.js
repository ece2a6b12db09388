import { scenario as typical } from "./typical";

/** The typical history, in a database that rejects every write. */
export const scenario = {
  history: typical.history,
  prepareDatabase: (connection) => connection.execAsync("PRAGMA query_only = ON"),
};
