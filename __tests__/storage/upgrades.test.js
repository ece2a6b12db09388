import { readFileSync } from "node:fs";
import { migrateDatabase } from "../../storage/migrations";
import { readUserData } from "../../storage/userData";
import { createCheckIn, createEarnedBadge, createWeightEntry } from "../../test/builders";
import { createEmptyConnection } from "../../test/database";

describe("a database of schema version 2", () => {
  let connection;
  let userData;

  beforeEach(async () => {
    connection = createEmptyConnection();
    await connection.execAsync(
      readFileSync(require.resolve("../../test/fixtures/schema-version-2.sql"), "utf8")
    );
    await migrateDatabase(connection);
    userData = await readUserData(connection, "2027-01-21");
  });

  test("keeps its check-ins, which have no tags", () => {
    expect(userData.checkIns).toEqual([
      createCheckIn({
        date: "2027-01-19",
        note: "Café, then 'just one more' ☕",
        outcome: "challenging",
        tagIds: [],
        updatedAt: "2027-01-20T08:00:00.000Z",
      }),
      createCheckIn({ date: "2027-01-20", tagIds: [] }),
    ]);
  });

  test("keeps its weight entries", () => {
    expect(userData.weightEntries).toEqual([
      createWeightEntry({ date: "2027-01-20", id: "entry-1", valueKg: 68.04 }),
    ]);
  });

  test("keeps its badges", () => {
    expect(userData.earnedBadges).toEqual([createEarnedBadge("comeback", "2027-01-20")]);
  });

  test("keeps its diagnostic events", async () => {
    expect(await connection.getAllAsync("SELECT type FROM diagnostic_events")).toEqual([
      { type: "save-failed" },
    ]);
  });

  test("keeps its settings, and shows streaks", () => {
    expect(userData.settings).toEqual({
      appearance: "dark",
      appLockEnabled: false,
      backupDirectoryUri: null,
      backupFailure: null,
      diagnosticsEnabled: false,
      exportPromptDismissedOn: null,
      firstLaunchDate: "2027-01-18",
      installationId: null,
      lastBackupOn: null,
      lastExportStartedOn: null,
      lastReminderResponseId: "response-1",
      maxStreakLength: 2,
      notificationId: "reminder-1",
      onboardingDone: true,
      reminderBlocked: true,
      reminderEnabled: true,
      reminderTime: "21:30",
      showStreaks: true,
      weekPromptDismissedOn: null,
      weightEnabled: true,
      weightUnit: "lb",
      yesterdayPromptDismissedOn: "2027-01-19",
    });
  });

  test("gains the built-in tags", () => {
    expect(userData.tags.map(({ name }) => name)).toEqual([
      "Stressed",
      "Tired",
      "Low mood",
      "Bored",
      "Lonely",
      "Very hungry",
      "Skipped a meal",
      "Social event",
      "Travel",
      "Slept well",
      "Regular meals",
      "Ate slowly",
      "Ate with others",
      "Time outside",
    ]);
  });
});
