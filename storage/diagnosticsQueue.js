import { MAX_DIAGNOSTIC_EVENTS } from "../constants/limits";

/** The shipped sender. It delivers nothing, so events never leave the device. */
const NO_OP_SENDER = { send: async () => false };

/**
 * Creates the Diagnostics service on a SQLite queue. No method rejects.
 * sender.send(events) resolves to true when it delivered the events.
 */
export function createDiagnosticsQueue(database, sender = NO_OP_SENDER) {
  // An event waits here until it is written: the database may be closed, or the disk full.
  let bufferedEvents = [];

  /** event is { errorName, occurredAt, type }. */
  async function record(event) {
    bufferedEvents = [...bufferedEvents, event].slice(-MAX_DIAGNOSTIC_EVENTS);
    await database.runExclusive(writeBufferedEvents).catch(ignoreError);
  }

  /** Offers the queue to sender, and removes the events that it delivered. */
  async function flush() {
    await sendQueuedEvents().catch(ignoreError);
  }

  /** Discards every event. */
  async function clear() {
    bufferedEvents = [];
    await database
      .runExclusive((connection) => connection.execAsync("DELETE FROM diagnostic_events"))
      .catch(ignoreError);
  }

  async function sendQueuedEvents() {
    const events = await database.runExclusive(async (connection) => {
      await writeBufferedEvents(connection);

      return connection.getAllAsync("SELECT * FROM diagnostic_events ORDER BY id");
    });

    if (events.length > 0 && (await sender.send(events))) {
      await database.runExclusive((connection) => deleteEventsUpTo(connection, events.at(-1).id));
    }
  }

  async function writeBufferedEvents(connection) {
    while (bufferedEvents.length > 0) {
      await connection.withTransactionAsync(() => enqueueEvent(connection, bufferedEvents[0]));
      bufferedEvents.shift();
    }
  }

  return { clear, flush, record };
}

async function enqueueEvent(connection, { errorName, occurredAt, type }) {
  const { lastInsertRowId } = await connection.runAsync(
    "INSERT INTO diagnostic_events (type, errorName, occurredAt) VALUES (?, ?, ?)",
    [type, errorName, occurredAt]
  );

  await deleteEventsUpTo(connection, lastInsertRowId - MAX_DIAGNOSTIC_EVENTS);
}

function deleteEventsUpTo(connection, maxId) {
  return connection.runAsync("DELETE FROM diagnostic_events WHERE id <= ?", [maxId]);
}

// A failure of the diagnostics queue has nowhere to be reported.
function ignoreError() {}
