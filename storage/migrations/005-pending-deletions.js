export const PENDING_DELETIONS = `
  CREATE TABLE pending_deletions (fileKind TEXT PRIMARY KEY) STRICT;
`;
