export const LAST_DELETION = `
  CREATE TABLE last_deletion (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    deletedAt TEXT NOT NULL,
    pendingFileKinds TEXT NOT NULL CHECK (json_type(pendingFileKinds) = 'array')
  ) STRICT;
`;
