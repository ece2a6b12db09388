export const DELETIONS_AND_PROMPTS = `
  CREATE TABLE pending_deletions (fileKind TEXT PRIMARY KEY) STRICT;

  ALTER TABLE settings ADD COLUMN exportPromptShownOn TEXT;
  ALTER TABLE settings ADD COLUMN movePromptDismissedOn TEXT;
  ALTER TABLE settings ADD COLUMN weekPromptShownOn TEXT;
  ALTER TABLE settings ADD COLUMN yesterdayPromptShownOn TEXT;
`;
