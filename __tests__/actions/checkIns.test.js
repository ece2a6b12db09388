import {
  clearCheckIn,
  moveCheckInToPreviousDate,
  reinsertCheckIn,
  saveCheckIn,
  saveNote,
} from "../../actions/checkIns";
import { readCheckIns } from "../../storage/checkInsTable";
import { readUserData } from "../../storage/userData";
import { createCheckIn, createCheckIns, createConsecutiveCheckIns } from "../../test/builders";
import {
  failStatements,
  readNotesByDate,
  readOutcomesByDate,
  recordStatements,
} from "../../test/database";
import { createTestServices } from "../../test/services";

const TODAY = "2027-01-21";
const NOW = "2027-01-21T20:00:00.000Z";
const CHECK_IN = createCheckIn({ date: TODAY, note: "Late lunch", outcome: "challenging" });

describe("saveCheckIn", () => {
  test("adds the check-in to the database and the store", async () => {
    const services = await createTestServices();
    const expectedCheckIns = [createCheckIn({ createdAt: NOW, date: TODAY, updatedAt: NOW })];

    await saveCheckIn(services, { date: TODAY, outcome: "good" });

    expect(await readCheckIns(services.connection)).toEqual(expectedCheckIns);
    expect(services.store.getState().checkIns).toEqual(expectedCheckIns);
  });

  test("keeps note and createdAt when the outcome changes", async () => {
    const services = await createTestServices({ checkIns: [CHECK_IN] });

    await saveCheckIn(services, { date: TODAY, outcome: "good" });

    expect(await readCheckIns(services.connection)).toEqual([
      { ...CHECK_IN, outcome: "good", updatedAt: NOW },
    ]);
  });

  test("stores the later outcome of two concurrent saves", async () => {
    const services = await createTestServices();

    await Promise.all([
      saveCheckIn(services, { date: TODAY, outcome: "good" }),
      saveCheckIn(services, { date: TODAY, outcome: "challenging" }),
    ]);

    expect(await readOutcomesByDate(services.connection)).toEqual({ [TODAY]: "challenging" });
  });

  test.each(["2027-01-14", "2027-01-22"])("rejects %s, outside the edit window", async (date) => {
    const services = await createTestServices();

    await expect(saveCheckIn(services, { date, outcome: "good" })).rejects.toThrow(RangeError);
  });

  test("runs one INSERT in one transaction and reads nothing", async () => {
    const services = await createTestServices({
      checkIns: createConsecutiveCheckIns(400, "2027-01-10"),
    });
    const statements = recordStatements(services.connection);

    await saveCheckIn(services, { date: TODAY, outcome: "good" });

    expect(statements).toEqual([
      "BEGIN",
      expect.stringMatching(/^INSERT INTO check_ins/),
      "COMMIT",
    ]);
  });

  test("changes one row of a long history", async () => {
    const services = await createTestServices({
      checkIns: createConsecutiveCheckIns(400, "2027-01-10"),
    });
    const initialCount = await countChangedRows(services.connection);

    await saveCheckIn(services, { date: TODAY, outcome: "good" });

    expect(await countChangedRows(services.connection)).toBe(initialCount + 1);
  });

  test.each([/INTO check_ins/, /INTO earned_badges/, /INTO settings/, /COMMIT/])(
    "changes nothing when %p fails",
    async (pattern) => {
      const services = await createTestServices({
        checkIns: createConsecutiveCheckIns(2, "2027-01-20"),
      });
      const initialState = services.store.getState();
      const initialUserData = await readUserData(services.connection, TODAY);
      failStatements(services.connection, pattern);

      await expect(saveCheckIn(services, { date: TODAY, outcome: "good" })).rejects.toThrow(
        "disk is full"
      );

      expect(services.store.getState()).toBe(initialState);
      expect(await readUserData(services.connection, TODAY)).toEqual(initialUserData);
    }
  );
});

describe("saveNote", () => {
  test("stores a blank note as null", async () => {
    const services = await createTestServices({ checkIns: [CHECK_IN] });

    await saveNote(services, { date: TODAY, note: " " });

    expect(await readNotesByDate(services.connection)).toEqual({ [TODAY]: null });
  });

  test("does not create a check-in for an unlogged date", async () => {
    const services = await createTestServices();

    await saveNote(services, { date: TODAY, note: "Late lunch" });

    expect(await readCheckIns(services.connection)).toEqual([]);
  });
});

describe("clearCheckIn", () => {
  test("removes only its date", async () => {
    const services = await createTestServices({ checkIns: createConsecutiveCheckIns(2, TODAY) });

    await clearCheckIn(services, { date: TODAY });

    expect(await readOutcomesByDate(services.connection)).toEqual({ "2027-01-20": "good" });
  });

  test("rejects a date outside the edit window", async () => {
    const services = await createTestServices({
      checkIns: createCheckIns({ "2027-01-14": "good" }),
    });

    await expect(clearCheckIn(services, { date: "2027-01-14" })).rejects.toThrow(RangeError);
  });

  test("is reverted by reinsertCheckIn", async () => {
    const services = await createTestServices({ checkIns: [CHECK_IN] });
    const { removedCheckIn } = await clearCheckIn(services, { date: TODAY });

    await reinsertCheckIn(services, removedCheckIn);

    expect(await readCheckIns(services.connection)).toEqual([CHECK_IN]);
  });

  test("Undo keeps a check-in and note that were saved since", async () => {
    const services = await createTestServices({ checkIns: [CHECK_IN] });
    const { removedCheckIn } = await clearCheckIn(services, { date: TODAY });
    await saveCheckIn(services, { date: TODAY, outcome: "good" });
    await saveNote(services, { date: TODAY, note: "Newer" });

    await reinsertCheckIn(services, removedCheckIn);

    expect(await readCheckIns(services.connection)).toMatchObject([
      { note: "Newer", outcome: "good" },
    ]);
  });

  test("Undo returns the note to a newer check-in that has none", async () => {
    const services = await createTestServices({ checkIns: [CHECK_IN] });
    const { removedCheckIn } = await clearCheckIn(services, { date: TODAY });
    await saveCheckIn(services, { date: TODAY, outcome: "good" });

    await reinsertCheckIn(services, removedCheckIn);

    expect(await readCheckIns(services.connection)).toMatchObject([
      { note: CHECK_IN.note, outcome: "good" },
    ]);
  });
});

describe("moveCheckInToPreviousDate", () => {
  test("moves the check-in with its note", async () => {
    const services = await createTestServices({ checkIns: [CHECK_IN] });

    await moveCheckInToPreviousDate(services, { date: TODAY });

    expect(await readCheckIns(services.connection)).toEqual([
      { ...CHECK_IN, date: "2027-01-20", updatedAt: NOW },
    ]);
  });

  test("does not overwrite a check-in on the previous date", async () => {
    const checkIns = [createCheckIn({ date: "2027-01-20" }), CHECK_IN];
    const services = await createTestServices({ checkIns });

    await moveCheckInToPreviousDate(services, { date: TODAY });

    expect(await readCheckIns(services.connection)).toEqual(checkIns);
  });
});

async function countChangedRows(connection) {
  const { rowCount } = await connection.getFirstAsync("SELECT total_changes() AS rowCount");

  return rowCount;
}
