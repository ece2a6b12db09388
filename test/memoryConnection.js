/**
 * Returns an in-memory SQLite database behind the expo-sqlite methods that the app calls.
 * SQL is the initialized sql.js module; bytes is an optional database file to start from.
 * Closing keeps the contents, so opening the same object again simulates an app restart.
 */
export function createMemoryConnection(SQL, bytes) {
  const database = new SQL.Database(bytes);

  const connection = {
    /** Called with each statement before it runs. A test throws from it to simulate a failure. */
    onStatement: () => {},

    async closeAsync() {},

    async execAsync(sql) {
      connection.onStatement(sql);
      database.exec(sql);
    },

    async getAllAsync(sql, parameters = []) {
      connection.onStatement(sql);
      const rows = [];
      database.each(sql, parameters, (row) => rows.push(row));

      return rows;
    },

    async getFirstAsync(sql, parameters) {
      return (await connection.getAllAsync(sql, parameters))[0] ?? null;
    },

    async runAsync(sql, parameters = []) {
      connection.onStatement(sql);
      database.run(sql, parameters);
      const [{ values }] = database.exec("SELECT changes(), last_insert_rowid()");
      const [[changes, lastInsertRowId]] = values;

      return { changes, lastInsertRowId };
    },

    /** sql.js reopens the database to export it, which resets every PRAGMA. */
    async serializeAsync() {
      return database.export();
    },

    /** As in expo-sqlite, a failed BEGIN rejects with the error of the ROLLBACK that follows. */
    async withTransactionAsync(task) {
      try {
        await connection.execAsync("BEGIN");
        await task();
        await connection.execAsync("COMMIT");
      } catch (error) {
        database.exec("ROLLBACK");
        throw error;
      }
    },
  };

  return connection;
}
