import { act, screen } from "@testing-library/react-native";
import {
  addInternalBackup,
  corruptDatabase,
  createBackupText,
  listFileNames,
  readStoredData,
} from "../../test/backups";
import { createCheckIns, createConsecutiveCheckIns } from "../../test/builders";
import { renderApp, renderAppOnDevice } from "../../test/renderApp";
import { advanceTime } from "../../test/rendering";
import { createSeededDevice } from "../../test/services";
import { getButton, openTab, pressButton, queryButton } from "../../test/steps";

const BACKUP_TIMEOUT_MS = 5000;
const CHECK_INS = createConsecutiveCheckIns(30, "2027-01-21");

describe("the daily backup", () => {
  test("is written after the first screen is shown", async () => {
    const device = await createSeededDevice({ checkIns: CHECK_INS });
    const writeFile = jest.spyOn(device.backupStorage.internalDirectory, "writeFile");

    await renderAppOnDevice(device);
    await advanceTime(BACKUP_TIMEOUT_MS);

    expect(writeFile.mock.invocationCallOrder[0]).toBeGreaterThan(
      device.splashScreen.hide.mock.invocationCallOrder[0]
    );
  });

  test("gains a later check-in when the app enters the background", async () => {
    const { appLifecycle, backupStorage } = await renderApp({
      checkIns: createCheckIns({ "2027-01-20": "good" }),
    });
    await advanceTime(BACKUP_TIMEOUT_MS);
    await pressButton("Challenging day");

    await act(async () => appLifecycle.emit("background"));

    const text = backupStorage.internalDirectory.textsByName.get("lovage-2027-01-21.json");
    expect(JSON.parse(text).checkIns).toMatchObject([
      { date: "2027-01-20" },
      { date: "2027-01-21" },
    ]);
  });

  test("is written to a directory once it is chosen", async () => {
    const { backupStorage } = await renderApp({ checkIns: CHECK_INS, initialUrl: "/backups" });

    await pressButton(/^Choose a folder/);

    expect(listFileNames(backupStorage.pickedDirectory)).toHaveLength(1);
  });

  test.each(["internalDirectory", "pickedDirectory"])(
    "shows a failure of %s in Settings",
    async (directoryName) => {
      const device = await createSeededDevice({
        checkIns: CHECK_INS,
        settings: { backupDirectoryUri: "content://tree/Lovage", installationId: "1" },
      });
      jest
        .spyOn(device.backupStorage[directoryName], "writeFile")
        .mockRejectedValue(new Error("disk is full"));

      await renderAppOnDevice(device, "/settings");
      await advanceTime(BACKUP_TIMEOUT_MS);

      expect(screen.getByText("The last backup couldn’t be written")).toBeOnTheScreen();
    }
  );

  test("can be restored from Settings", async () => {
    const services = await renderApp({ initialUrl: "/settings" });
    await addInternalBackup(services, "2027-01-20", createBackupText({ checkIns: CHECK_INS }));

    await pressButton("Daily backups");
    await pressButton(/20, 2027/);
    await pressButton("Restore");

    expect((await readStoredData(services)).checkIns).toEqual(CHECK_INS);
  });
});

describe("the export suggestion on Today", () => {
  test("starts an export, whose date Settings shows", async () => {
    const { sharing } = await renderApp({ checkIns: CHECK_INS });

    await pressButton("Export a backup");
    await openTab("Settings");

    expect(sharing.files).toHaveLength(1);
    expect(screen.getByText(/^Last started Jan 21/)).toBeOnTheScreen();
  });

  test("stays dismissed after a restart", async () => {
    const { restartApp } = await renderApp({ checkIns: CHECK_INS });

    await pressButton("Dismiss");
    await restartApp();

    expect(queryButton("Export a backup")).toBeNull();
  });
});

describe("with a corrupt database", () => {
  test("the backup is restored without authentication, and the damaged file is kept", async () => {
    const device = await renderCorruptApp({ checkIns: CHECK_INS });

    await pressButton("Restore the backup");

    expect(screen.getByLabelText("Current streak: 30 days")).toBeOnTheScreen();
    expect(device.authentication.authenticate).not.toHaveBeenCalled();
    expect(device.databaseFiles.quarantine).toHaveBeenCalledTimes(1);
  });

  test("a backup with the lock on is not restored when authentication is denied", async () => {
    const device = await renderCorruptApp({
      checkIns: CHECK_INS,
      settings: { appLockEnabled: true },
    });
    device.authentication.authenticate.mockResolvedValue("denied");

    await pressButton("Restore the backup");

    expect(getButton("Restore the backup")).toBeOnTheScreen();
    expect(device.databaseFiles.quarantine).not.toHaveBeenCalled();
  });

  test("a backup with the lock on is restored after one prompt, and keeps the lock", async () => {
    const backup = { checkIns: CHECK_INS, settings: { appLockEnabled: true } };
    const device = await renderCorruptApp(backup);

    await pressButton("Restore the backup");

    expect(device.authentication.authenticate).toHaveBeenCalledTimes(1);
    expect(await readStoredData(device)).toMatchObject(backup);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])(
    "with canPickDirectory %p, mentions the backup folder %i times",
    async (canPickDirectory, expectedCount) => {
      const device = await createSeededDevice();
      device.backupStorage.canPickDirectory = canPickDirectory;
      await corruptDatabase(device);

      await renderAppOnDevice(device);

      expect(screen.queryAllByText(/choose it again in Settings/)).toHaveLength(expectedCount);
    }
  );

  test("without a backup, Start again opens onboarding", async () => {
    await renderCorruptApp(null);

    await pressButton("Start again");

    expect(screen).toHavePathname("/onboarding");
  });
});

test("Delete all data says that files saved elsewhere remain", async () => {
  await renderApp({ initialUrl: "/delete-data" });

  expect(screen.getByText(/saved elsewhere remain/)).toBeOnTheScreen();
});

async function renderCorruptApp(backupFields) {
  const device = await createSeededDevice();
  await corruptDatabase(device);

  if (backupFields) {
    await addInternalBackup(device, "2027-01-21", createBackupText(backupFields));
  }

  await renderAppOnDevice(device);

  return device;
}
