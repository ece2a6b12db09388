import { deleteCheckIns, readCheckIns, writeCheckIns } from "../../storage/checkInsTable";
import { readEarnedBadges, writeEarnedBadges } from "../../storage/earnedBadgesTable";
import { readSettings, writeSettings } from "../../storage/settingsTable";
import { createEmptyUserData } from "../../storage/userData";
import { createCheckIn, createConsecutiveCheckIns, createEarnedBadge } from "../../test/builders";
import { createMigratedConnection, readNotesByDate, readOutcomesByDate } from "../../test/database";

let connection;

beforeEach(async () => {
  connection = await createMigratedConnection();
});

test("reads check-ins in date order", async () => {
  const [first, second] = createConsecutiveCheckIns(2, "2027-01-08");

  await writeCheckIns(connection, [second, first]);

  expect(await readCheckIns(connection)).toEqual([first, second]);
});

test("writes more check-ins than one statement has parameters for", async () => {
  await writeCheckIns(connection, createConsecutiveCheckIns(7300, "2027-01-08"));

  expect(await readCheckIns(connection)).toHaveLength(7300);
});

test.each([
  ["SQL", "'); DROP TABLE check_ins; --"],
  ["digits", "007"],
  ["280 emoji", "🌿".repeat(280)],
])("stores a note of %s as text", async (_, note) => {
  await writeCheckIns(connection, [createCheckIn({ date: "2027-01-08", note })]);

  expect(await readNotesByDate(connection)).toEqual({ "2027-01-08": note });
});

test("deletes only the given dates", async () => {
  await writeCheckIns(connection, createConsecutiveCheckIns(3, "2027-01-08"));

  await deleteCheckIns(connection, ["2027-01-06", "2027-01-08"]);

  expect(await readOutcomesByDate(connection)).toEqual({ "2027-01-07": "good" });
});

test("reads earned badges in insertion order", async () => {
  const earnedBadges = [
    createEarnedBadge("streak-3", "2027-01-03"),
    createEarnedBadge("comeback", "2027-01-05"),
  ];

  await writeEarnedBadges(connection, earnedBadges);

  expect(await readEarnedBadges(connection)).toEqual(earnedBadges);
});

test("reads null settings before the first write", async () => {
  expect(await readSettings(connection)).toBeNull();
});

test("reads settings with the types that were written", async () => {
  const { settings } = createEmptyUserData("2027-01-08");
  const changes = { diagnosticsEnabled: false, maxStreakLength: 1, onboardingDone: true };

  await writeSettings(connection, settings, changes);

  expect(await readSettings(connection)).toEqual({ ...settings, ...changes });
});
