// `x IS date(x, '+0 days')` holds only for a real calendar date in YYYY-MM-DD form, or for NULL.
export const INITIAL_SCHEMA = `
  CREATE TABLE check_ins (
    date TEXT NOT NULL CHECK (date IS date(date, '+0 days')),
    outcome TEXT NOT NULL CHECK (outcome IN ('good', 'challenging')),
    note TEXT CHECK (length(note) <= 280),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE UNIQUE INDEX check_ins_date ON check_ins (date);

  CREATE TABLE weight_entries (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL CHECK (date IS date(date, '+0 days')),
    valueKg REAL NOT NULL CHECK (valueKg BETWEEN 19.96 AND 400.07),
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE earned_badges (
    badgeId TEXT PRIMARY KEY,
    earnedAt TEXT NOT NULL,
    earnedOnDate TEXT NOT NULL CHECK (earnedOnDate IS date(earnedOnDate, '+0 days'))
  ) STRICT;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    appearance TEXT NOT NULL CHECK (appearance IN ('system', 'light', 'dark')),
    diagnosticsEnabled INTEGER NOT NULL CHECK (diagnosticsEnabled IN (0, 1)),
    firstLaunchDate TEXT NOT NULL CHECK (firstLaunchDate IS date(firstLaunchDate, '+0 days')),
    maxStreakLength INTEGER NOT NULL CHECK (maxStreakLength >= 0),
    notificationId TEXT,
    onboardingDone INTEGER NOT NULL CHECK (onboardingDone IN (0, 1)),
    reminderEnabled INTEGER NOT NULL CHECK (reminderEnabled IN (0, 1)),
    reminderTime TEXT NOT NULL
      CHECK (reminderTime GLOB '[0-2][0-9]:[0-5][0-9]' AND reminderTime < '24:00'),
    weightEnabled INTEGER NOT NULL CHECK (weightEnabled IN (0, 1)),
    weightUnit TEXT NOT NULL CHECK (weightUnit IN ('kg', 'lb')),
    yesterdayPromptDismissedOn TEXT
  ) STRICT;

  CREATE TABLE diagnostic_events (
    id INTEGER PRIMARY KEY,
    type TEXT NOT NULL,
    errorName TEXT NOT NULL,
    occurredAt TEXT NOT NULL
  ) STRICT;
`;
