import { recordFailure } from "./failures";

/**
 * Runs write(connection, state) in one transaction. write returns { changes, result }: changes is
 * merged into the store after the commit, and result is returned. The store is read and updated
 * under the database mutex, so every write sees the effects of the previous one.
 */
export async function commitTransaction(services, write) {
  const { database, store } = services;

  try {
    return await database.runExclusive(async (connection) => {
      let output;
      await connection.withTransactionAsync(async () => {
        output = await write(connection, store.getState());
      });
      store.setState(output.changes);

      return output.result;
    });
  } catch (error) {
    recordFailure(services, "save-failed", error);
    throw error;
  }
}
