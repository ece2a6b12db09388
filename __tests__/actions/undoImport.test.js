import { assert, asyncProperty, constantFrom } from "fast-check";
import { clearCheckIn, saveCheckIn, saveNote, setTagSelected } from "../../actions/checkIns";
import { undoLastImport } from "../../actions/imports";
import { saveWeightEntry } from "../../actions/weightEntries";
import { PROPERTY_OPTIONS } from "../../test/arbitraries";
import { createBackupText, readStoredData, restoreBackup } from "../../test/backups";
import { createCheckIns, createTag, createWeightEntries } from "../../test/builders";
import { readOutcomesByDate } from "../../test/database";
import { createSeededDevice, createTestServices, launchOnDevice } from "../../test/services";
import { userDataArbitrary } from "../../test/userDataArbitrary";

test("undo after a restart gives back the rows, badges and best streak", async () => {
  await assert(
    asyncProperty(
      userDataArbitrary,
      userDataArbitrary,
      constantFrom("local", "imported"),
      async (localData, fileData, conflictChoice) => {
        const device = await createSeededDevice(localData);
        const services = await launchOnDevice(device);
        const expectedData = await readStoredData(device);
        const { maxStreakLength } = fileData.settings;
        await restoreBackup(services, createBackupText({ ...fileData, maxStreakLength }), {
          conflictChoice,
        });

        const restartedServices = await launchOnDevice(device);
        await undoLastImport(restartedServices);

        expect(await readStoredData(device)).toEqual(expectedData);
        expect(restartedServices.store.getState()).toMatchObject(expectedData);
      }
    ),
    PROPERTY_OPTIONS
  );
});

test.each([
  [
    "a day logged",
    saveCheckIn,
    { date: "2027-01-21", outcome: "good" },
    { "2027-01-19": "challenging", "2027-01-21": "good" },
  ],
  [
    "an added day edited",
    saveNote,
    { date: "2027-01-20", note: "Mine" },
    { "2027-01-19": "challenging", "2027-01-20": "good" },
  ],
  [
    "a replaced day edited",
    saveNote,
    { date: "2027-01-19", note: "Mine" },
    { "2027-01-19": "good" },
  ],
  ["a replaced day cleared", clearCheckIn, { date: "2027-01-19" }, {}],
])("does not revert %s since", async (_name, action, input, expectedOutcomes) => {
  const services = await createTestServices({
    checkIns: createCheckIns({ "2027-01-19": "challenging" }),
  });
  const checkIns = createCheckIns({ "2027-01-19": "good", "2027-01-20": "good" });
  await restoreBackup(services, createBackupText({ checkIns }), { conflictChoice: "imported" });
  await action(services, input);

  await undoLastImport(services);

  expect(await readOutcomesByDate(services.connection)).toEqual(expectedOutcomes);
});

test("keeps a weight edited since", async () => {
  const services = await createTestServices();
  const weightEntries = createWeightEntries({ "2027-01-19": 70, "2027-01-20": 71 });
  await restoreBackup(services, createBackupText({ weightEntries }));
  await saveWeightEntry(services, { ...weightEntries[0], valueKg: 69 });

  await undoLastImport(services);

  expect((await readStoredData(services)).weightEntries).toMatchObject([{ valueKg: 69 }]);
});

test.each([
  ["a custom tag", createTag({ name: "Gym" })],
  ["the name of a built-in tag", createTag({ id: "bored", name: "Gym" })],
])("keeps %s that was imported and has been used since", async (_name, tag) => {
  const services = await createTestServices({ checkIns: createCheckIns({ "2027-01-21": "good" }) });
  await restoreBackup(services, createBackupText({ tags: [tag] }));
  await setTagSelected(services, { date: "2027-01-21", isSelected: true, tagId: tag.id });

  await undoLastImport(services);

  expect((await readStoredData(services)).tags).toContainEqual(tag);
});

test("reverts only the last of two imports, however often it is called", async () => {
  const services = await createTestServices();
  await restoreBackup(
    services,
    createBackupText({ checkIns: createCheckIns({ "2026-01-01": "good" }) })
  );
  await restoreBackup(
    services,
    createBackupText({ checkIns: createCheckIns({ "2026-02-01": "good" }) })
  );

  await undoLastImport(services);
  await undoLastImport(services);

  expect(await readOutcomesByDate(services.connection)).toEqual({ "2026-01-01": "good" });
});
