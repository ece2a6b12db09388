export const TAGS = `
  CREATE TABLE tags (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    isHidden INTEGER NOT NULL CHECK (isHidden IN (0, 1))
  ) STRICT;

  ALTER TABLE check_ins
    ADD COLUMN tagIds TEXT NOT NULL DEFAULT '[]' CHECK (json_type(tagIds) = 'array');

  ALTER TABLE settings
    ADD COLUMN showStreaks INTEGER NOT NULL DEFAULT 1 CHECK (showStreaks IN (0, 1));
  ALTER TABLE settings ADD COLUMN weekPromptDismissedOn TEXT;
`;
