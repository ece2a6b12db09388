import { updateSettings } from "../../actions/settings";
import { deleteWeightEntry, saveWeightEntry } from "../../actions/weightEntries";
import { readWeightEntries } from "../../storage/weightEntriesTable";
import { createWeightEntries } from "../../test/builders";
import { failStatements } from "../../test/database";
import { createTestServices } from "../../test/services";

const [FIRST, SECOND] = createWeightEntries({ "2027-01-10": 70, "2027-01-20": 71 });

let services;

beforeEach(async () => {
  services = await createTestServices({
    settings: { weightEnabled: true },
    weightEntries: [FIRST, SECOND],
  });
});

test("a new entry is created now, after the earlier entries of its date", async () => {
  const entry = { date: FIRST.date, id: "added", valueKg: 69 };

  await saveWeightEntry(services, entry);

  expect(await readConsistentEntries()).toEqual([
    FIRST,
    { ...entry, createdAt: "2027-01-21T20:00:00.000Z" },
    SECOND,
  ]);
});

test("a changed date moves the entry", async () => {
  const entry = { ...FIRST, date: "2027-01-21" };

  await saveWeightEntry(services, entry);

  expect(await readConsistentEntries()).toEqual([SECOND, entry]);
});

test.each([19.96, 400.07])("stores %p kg, a limit of the lb range", async (valueKg) => {
  await saveWeightEntry(services, { ...FIRST, valueKg });

  expect(await readConsistentEntries()).toEqual([{ ...FIRST, valueKg }, SECOND]);
});

test("a delete removes only its entry", async () => {
  await deleteWeightEntry(services, FIRST);

  expect(await readConsistentEntries()).toEqual([SECOND]);
});

test.each([saveWeightEntry, deleteWeightEntry])("a failed %p changes nothing", async (action) => {
  failStatements(services.connection, /COMMIT/);

  await expect(action(services, { ...FIRST, valueKg: 80 })).rejects.toThrow("disk is full");

  expect(await readConsistentEntries()).toEqual([FIRST, SECOND]);
});

test("turning the weight log off keeps the entries", async () => {
  await updateSettings(services, { weightEnabled: false });

  expect(await readConsistentEntries()).toEqual([FIRST, SECOND]);
});

/** Returns the entries in the database, after asserting that the store holds the same ones. */
async function readConsistentEntries() {
  const entries = await readWeightEntries(services.connection);
  expect(services.store.getState().weightEntries).toEqual(entries);

  return entries;
}
