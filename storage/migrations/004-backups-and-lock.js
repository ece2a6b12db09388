export const BACKUPS_AND_LOCK = `
  CREATE TABLE last_import (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    fileName TEXT NOT NULL,
    importedOn TEXT NOT NULL,
    undoLog TEXT NOT NULL
  ) STRICT;

  ALTER TABLE settings
    ADD COLUMN appLockEnabled INTEGER NOT NULL DEFAULT 0 CHECK (appLockEnabled IN (0, 1));
  ALTER TABLE settings ADD COLUMN backupDirectoryUri TEXT;
  ALTER TABLE settings
    ADD COLUMN backupFailure TEXT CHECK (backupFailure IN ('internal', 'external'));
  ALTER TABLE settings ADD COLUMN exportPromptDismissedOn TEXT;
  ALTER TABLE settings ADD COLUMN installationId TEXT;
  ALTER TABLE settings ADD COLUMN lastBackupOn TEXT;
  ALTER TABLE settings ADD COLUMN lastExportStartedOn TEXT;
`;
