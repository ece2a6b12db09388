import { screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createBackupText, readStoredData } from "../../test/backups";
import { createCheckIns, createConsecutiveCheckIns } from "../../test/builders";
import { failStatements, readOutcomesByDate } from "../../test/database";
import { renderApp } from "../../test/renderApp";
import { chooseFile, getButton, pressButton, queryButton, selectOption } from "../../test/steps";

const LOCAL_OUTCOMES = { "2027-01-17": "challenging" };
const FILE_CHECK_INS = createConsecutiveCheckIns(4, "2027-01-20");
const BACKUP_TEXT = createBackupText({ checkIns: FILE_CHECK_INS, settings: { weightUnit: "lb" } });

test("from onboarding, Restore brings the data and settings and ends on Today", async () => {
  const services = await renderApp({ isFreshInstall: true });
  await pressButton("Skip");

  await chooseFile(services, "backup.json", BACKUP_TEXT, "Restore from a backup");
  await pressButton("Restore");

  expect(screen).toHavePathname("/");
  expect(router.canGoBack()).toBe(false);
  expect(await readStoredData(services)).toMatchObject({
    checkIns: FILE_CHECK_INS,
    settings: { weightUnit: "lb" },
  });
});

test("cancelling the picker stays in Settings", async () => {
  await renderSettings();

  await pressButton("Restore or import");

  expect(screen).toHavePathname("/settings");
});

test("{} gets a message, and another file can be chosen", async () => {
  const services = await renderSettings();

  await chooseFile(services, "empty.json", "{}");
  expect(screen.getByText(/It is empty/)).toBeOnTheScreen();
  await chooseFile(services, "backup.json", BACKUP_TEXT, "Choose another file");

  expect(getButton("Restore")).toBeOnTheScreen();
});

test("leaving the import screen releases the file", async () => {
  const services = await renderSettings();
  await chooseFile(services, "backup.json", BACKUP_TEXT);

  await pressButton("Back");

  expect(services.store.getState().importFile).toBeNull();
});

describe("with a backup chosen in Settings", () => {
  let services;

  beforeEach(async () => {
    services = await renderSettings();
    await chooseFile(services, "backup.json", BACKUP_TEXT);
  });

  test("the preview shows the counts, date range and additions, and stores nothing", async () => {
    expect(screen.getByLabelText(/Check-ins\D+4/)).toBeOnTheScreen();
    expect(screen.getByText(/Jan\w* 17.*20, 2027/)).toBeOnTheScreen();
    expect(screen.getByText("3 days will be added")).toBeOnTheScreen();
    expect(await readOutcomesByDate(services.connection)).toEqual(LOCAL_OUTCOMES);
  });

  test("the preview lists the days that differ", async () => {
    await pressButton(/^1 day differs/);

    expect(screen.getByText("This phone: Challenging")).toBeOnTheScreen();
    expect(screen.getByText("The file: Good")).toBeOnTheScreen();
  });

  test("this phone's version of a day stays by default", async () => {
    await pressButton("Restore");

    expect(await readOutcomesByDate(services.connection)).toMatchObject({
      ...LOCAL_OUTCOMES,
      "2027-01-18": "good",
    });
  });

  test("the file's version of a day can be chosen", async () => {
    await selectOption("The file’s");
    await pressButton("Restore");

    expect((await readStoredData(services)).checkIns).toEqual(FILE_CHECK_INS);
  });

  test("badges are awarded without a celebration", async () => {
    await pressButton("Restore");

    expect(screen).toHavePathname("/settings");
    expect((await readStoredData(services)).earnedBadges).toContainEqual(
      expect.objectContaining({ badgeId: "streak-3" })
    );
  });

  test("progress is shown while the transaction is pending", async () => {
    services.database.runExclusive(() => new Promise(() => {}));

    await pressButton("Restore");

    expect(screen.getByText("Saving your history")).toBeOnTheScreen();
  });

  test("a failed save shows a toast and can be retried", async () => {
    failStatements(services.connection, /INTO check_ins/);

    await pressButton("Restore");

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(getButton("Restore")).toBeOnTheScreen();
  });

  test("the same file then has nothing to restore", async () => {
    await pressButton("Restore");

    await chooseFile(services, "backup.json", BACKUP_TEXT);

    expect(screen.getByText("No new days to add")).toBeOnTheScreen();
    expect(queryButton("Restore")).toBeNull();
  });

  test("Undo last import reverts it, and its row disappears", async () => {
    await pressButton("Restore");

    await pressButton(/^Undo last import/);
    await pressButton("Undo import");

    expect(await readOutcomesByDate(services.connection)).toEqual(LOCAL_OUTCOMES);
    expect(screen).toHavePathname("/settings");
    expect(queryButton(/^Undo last import/)).toBeNull();
  });
});

function renderSettings() {
  return renderApp({ checkIns: createCheckIns(LOCAL_OUTCOMES), initialUrl: "/settings" });
}
