import { deleteCheckIns, writeCheckIns } from "../../storage/checkInsTable";
import { createDatabase } from "../../storage/database";
import { createCheckIn } from "../../test/builders";
import { createEmptyConnection, failStatements } from "../../test/database";

let connection;
let database;
let openConnection;

beforeEach(() => {
  connection = createEmptyConnection();
  openConnection = jest.fn(async () => connection);
  database = createDatabase(openConnection);
});

test("opens one connection for concurrent calls", async () => {
  await Promise.all([database.open(), database.open()]);

  expect(openConnection).toHaveBeenCalledTimes(1);
});

test("rejects a task before it is open", async () => {
  await expect(database.runExclusive(() => {})).rejects.toThrow("database is closed");
});

test("closes the connection after a failed migration", async () => {
  const closeSpy = jest.spyOn(connection, "closeAsync");
  failStatements(connection, /CREATE TABLE/);

  await expect(database.open()).rejects.toThrow("disk is full");

  expect(closeSpy).toHaveBeenCalledTimes(1);
});

test("starts a task only after the previous one has finished", async () => {
  const secondTask = jest.fn();
  await database.open();

  database.runExclusive(() => new Promise((resolve) => setTimeout(resolve, 100)));
  database.runExclusive(secondTask);

  await jest.advanceTimersByTimeAsync(99);
  expect(secondTask).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(secondTask).toHaveBeenCalledWith(connection);
});

test("leaves no text of a deleted note in the file", async () => {
  await database.open();
  await writeCheckIns(connection, [createCheckIn({ date: "2027-01-08", note: "Private note" })]);

  await deleteCheckIns(connection, ["2027-01-08"]);

  expect(Buffer.from(await connection.serializeAsync()).toString()).not.toContain("Private note");
});
