import { readCheckIns, writeCheckIns } from "../storage/checkInsTable";
import { writeEarnedBadges } from "../storage/earnedBadgesTable";
import { migrateDatabase } from "../storage/migrations";
import { writeSettings } from "../storage/settingsTable";
import { writeTags } from "../storage/tagsTable";
import { createEmptyUserData } from "../storage/userData";
import { writeWeightEntries } from "../storage/weightEntriesTable";
import { createMemoryConnection } from "./memoryConnection";

export function createEmptyConnection() {
  return createMemoryConnection(global.SQL);
}

export async function createMigratedConnection() {
  const connection = createEmptyConnection();
  await migrateDatabase(connection);

  return connection;
}

/** Stores the data of an onboarded user, whose first launch is their first check-in, or today. */
export async function seedUserData(
  connection,
  { checkIns = [], earnedBadges = [], settings, tags = [], weightEntries = [] },
  today
) {
  const defaults = createEmptyUserData(checkIns[0]?.date ?? today).settings;

  await migrateDatabase(connection);
  await writeCheckIns(connection, checkIns);
  await writeEarnedBadges(connection, earnedBadges);
  await writeTags(connection, tags);
  await writeWeightEntries(connection, weightEntries);
  await writeSettings(connection, defaults, { onboardingDone: true, ...settings });
}

/** Returns the stored check-ins in the form that createCheckIns takes. */
export async function readOutcomesByDate(connection) {
  const checkIns = await readCheckIns(connection);

  return Object.fromEntries(checkIns.map(({ date, outcome }) => [date, outcome]));
}

export async function readNotesByDate(connection) {
  const checkIns = await readCheckIns(connection);

  return Object.fromEntries(checkIns.map(({ date, note }) => [date, note]));
}

export async function readTagIdsByDate(connection) {
  const checkIns = await readCheckIns(connection);

  return Object.fromEntries(checkIns.map(({ date, tagIds }) => [date, tagIds]));
}

/** Makes every statement that matches pattern throw error. Returns a function that stops it. */
export function failStatements(connection, pattern, error = new Error("database or disk is full")) {
  connection.onStatement = (sql) => {
    if (pattern.test(sql)) {
      throw error;
    }
  };

  return () => {
    connection.onStatement = () => {};
  };
}

/** Makes only the statement at failingIndex throw, counting from the next statement. */
export function failStatementAt(connection, failingIndex) {
  let statementCount = 0;

  connection.onStatement = () => {
    statementCount += 1;

    if (statementCount === failingIndex + 1) {
      throw new Error("database or disk is full");
    }
  };
}

/** Resolves to the rows of every table, by table name. */
export async function readRowsByTable(connection) {
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'"
  );
  const rowsByTable = {};

  for (const { name } of tables) {
    rowsByTable[name] = await connection.getAllAsync(`SELECT * FROM ${name}`);
  }

  return rowsByTable;
}

/** Returns an array that receives the SQL of every later statement. */
export function recordStatements(connection) {
  const statements = [];
  connection.onStatement = (sql) => statements.push(sql);

  return statements;
}
