import { Mutex } from "async-mutex";
import { migrateDatabase } from "./migrations";

// expo-sqlite does not expose result codes, so a damaged file is told by the error's text.
const CORRUPTION_MESSAGE_PATTERN =
  /disk image is malformed|malformed database schema|not a database|unsupported file format|no such (column|table)/;

/**
 * Owns the app's only SQLite connection. expo-sqlite lets any query join an open transaction, so
 * all access goes through one mutex. The mutex is not reentrant: never nest runExclusive.
 */
export function createDatabase(openConnection) {
  const mutex = new Mutex();
  let connection = null;

  /** Opens and migrates the database. Does nothing when it is already open. */
  function open() {
    return mutex.runExclusive(async () => {
      connection ??= await openMigratedConnection(openConnection);
    });
  }

  /** Calls task with the connection, after every earlier task has finished. */
  function runExclusive(task) {
    return mutex.runExclusive(() => {
      if (connection === null) {
        throw new Error("runExclusive was called while the database is closed");
      }

      return task(connection);
    });
  }

  function close() {
    return mutex.runExclusive(async () => {
      await connection?.closeAsync();
      connection = null;
    });
  }

  return { close, open, runExclusive };
}

/** SQLite has no checksums, so damage inside a JSON column appears as a SyntaxError. */
export function isCorruptionError(error) {
  return error instanceof SyntaxError || CORRUPTION_MESSAGE_PATTERN.test(error.message);
}

async function openMigratedConnection(openConnection) {
  const connection = await openConnection();

  try {
    // Without secure_delete, the text of a deleted note stays in the file.
    await connection.execAsync("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;");
    await migrateDatabase(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  return connection;
}
