import { createDatabase } from "../../storage/database";
import { createDiagnosticsQueue } from "../../storage/diagnosticsQueue";
import { createEmptyConnection, failStatements } from "../../test/database";

const EVENT = { errorName: "Error", occurredAt: "2027-01-08T12:00:00.000Z", type: "save-failed" };

let connection;
let database;

beforeEach(async () => {
  connection = createEmptyConnection();
  database = createDatabase(async () => connection);
  await database.open();
});

test("keeps the newest 500 events", async () => {
  const queue = createDiagnosticsQueue(database);
  const events = Array.from({ length: 502 }, (_, index) => ({ ...EVENT, type: `type-${index}` }));

  for (const event of events) {
    await queue.record(event);
  }

  expect(await readEvents()).toEqual(events.slice(2));
});

test("keeps events after a flush with the default sender", async () => {
  const queue = createDiagnosticsQueue(database);
  await queue.record(EVENT);

  await queue.flush();

  expect(await readEvents()).toEqual([EVENT]);
});

test("clear discards stored and buffered events", async () => {
  const queue = createDiagnosticsQueue(database);
  await queue.record(EVENT);
  const stopFailing = failStatements(connection, /INSERT/);
  await queue.record(EVENT);
  stopFailing();

  await queue.clear();
  await queue.flush();

  expect(await readEvents()).toEqual([]);
});

test("removes the events that a sender delivered", async () => {
  const send = jest.fn().mockResolvedValue(true);
  const queue = createDiagnosticsQueue(database, { send });
  await queue.record(EVENT);

  await queue.flush();

  expect(send).toHaveBeenCalledWith([expect.objectContaining(EVENT)]);
  expect(await readEvents()).toEqual([]);
});

test("keeps events when the sender rejects", async () => {
  const send = jest.fn().mockRejectedValue(new Error("offline"));
  const queue = createDiagnosticsQueue(database, { send });
  await queue.record(EVENT);

  await queue.flush();

  expect(await readEvents()).toEqual([EVENT]);
});

test("stores an event that was recorded before the database opened", async () => {
  const closedDatabase = createDatabase(async () => connection);
  const queue = createDiagnosticsQueue(closedDatabase);
  await queue.record(EVENT);

  await closedDatabase.open();
  await queue.flush();

  expect(await readEvents()).toEqual([EVENT]);
});

test("record resolves when its write fails", async () => {
  failStatements(connection, /INSERT/);

  await expect(createDiagnosticsQueue(database).record(EVENT)).resolves.toBeUndefined();
});

test("stores an event whose first write failed", async () => {
  const queue = createDiagnosticsQueue(database);
  const stopFailing = failStatements(connection, /INSERT/);
  await queue.record(EVENT);

  stopFailing();
  await queue.flush();

  expect(await readEvents()).toEqual([EVENT]);
});

function readEvents() {
  return connection.getAllAsync(
    "SELECT errorName, occurredAt, type FROM diagnostic_events ORDER BY id"
  );
}
