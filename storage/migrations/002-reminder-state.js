export const REMINDER_STATE = `
  ALTER TABLE settings ADD COLUMN lastReminderResponseId TEXT;
  ALTER TABLE settings
    ADD COLUMN reminderBlocked INTEGER NOT NULL DEFAULT 0 CHECK (reminderBlocked IN (0, 1));
`;
