import { writeCheckIns } from "../../storage/checkInsTable";
import { writeSettings } from "../../storage/settingsTable";
import { createEmptyUserData } from "../../storage/userData";
import { createCheckIn, createCheckIns } from "../../test/builders";
import { createMigratedConnection } from "../../test/database";

let connection;

beforeEach(async () => {
  connection = await createMigratedConnection();
});

test("every table is STRICT", async () => {
  const rows = await connection.getAllAsync(
    "SELECT DISTINCT strict FROM pragma_table_list WHERE name NOT LIKE 'sqlite_%'"
  );

  expect(rows).toEqual([{ strict: 1 }]);
});

test("check_ins rejects two rows with one date", async () => {
  await writeCheckIns(connection, createCheckIns({ "2027-01-07": "good", "2027-01-08": "good" }));

  await expect(connection.runAsync("UPDATE check_ins SET date = '2027-01-08'")).rejects.toThrow(
    "UNIQUE constraint failed: check_ins.date"
  );
});

test.each([
  ["a date that does not exist", { date: "2027-02-29" }],
  ["a date without zero padding", { date: "2027-1-8" }],
  ["an unknown outcome", { outcome: "neutral" }],
  ["a note of 281 characters", { note: "a".repeat(281) }],
])("check_ins rejects %s", async (_, fields) => {
  const checkIn = createCheckIn({ date: "2027-01-08", ...fields });

  await expect(writeCheckIns(connection, [checkIn])).rejects.toThrow("CHECK constraint failed");
});

test.each([
  { appearance: "sepia" },
  { firstLaunchDate: "yesterday" },
  { maxStreakLength: -1 },
  { onboardingDone: 2 },
  { reminderTime: "24:00" },
  { reminderTime: "8:00" },
  { weightUnit: "st" },
])("settings rejects %j", async (changes) => {
  const { settings } = createEmptyUserData("2027-01-08");

  await expect(writeSettings(connection, settings, changes)).rejects.toThrow(
    "CHECK constraint failed"
  );
});

test.each([19.96, 400.07])("weight_entries accepts %p kg", async (valueKg) => {
  await expect(insertWeight(valueKg)).resolves.toMatchObject({ changes: 1 });
});

test.each([19.95, 400.08])("weight_entries rejects %p kg", async (valueKg) => {
  await expect(insertWeight(valueKg)).rejects.toThrow("CHECK constraint failed");
});

function insertWeight(valueKg) {
  return connection.runAsync(
    "INSERT INTO weight_entries (id, date, valueKg, createdAt) VALUES (?, ?, ?, ?)",
    ["entry-1", "2027-01-08", valueKg, "2027-01-08T12:00:00.000Z"]
  );
}
