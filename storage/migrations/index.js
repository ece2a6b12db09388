import { INITIAL_SCHEMA } from "./001-initial-schema";
import { REMINDER_STATE } from "./002-reminder-state";
import { TAGS } from "./003-tags";
import { BACKUPS_AND_LOCK } from "./004-backups-and-lock";
import { DELETIONS_AND_PROMPTS } from "./005-deletions-and-prompts";

/** MIGRATIONS[n] upgrades schema version n to n + 1. Append only: a released entry never changes. */
export const MIGRATIONS = [
  INITIAL_SCHEMA,
  REMINDER_STATE,
  TAGS,
  BACKUPS_AND_LOCK,
  DELETIONS_AND_PROMPTS,
];

export class NewerSchemaError extends Error {
  constructor(schemaVersion) {
    super(`schemaVersion ${schemaVersion} is above the supported version ${MIGRATIONS.length}`);
    this.name = "NewerSchemaError";
  }
}

/** Applies all pending migrations in one transaction, so a failure leaves the file unchanged. */
export async function migrateDatabase(connection) {
  const { user_version: schemaVersion } = await connection.getFirstAsync("PRAGMA user_version");

  if (schemaVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(schemaVersion);
  }

  if (schemaVersion === MIGRATIONS.length) {
    return;
  }

  await connection.withTransactionAsync(async () => {
    for (const migration of MIGRATIONS.slice(schemaVersion)) {
      await connection.execAsync(migration);
    }

    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
