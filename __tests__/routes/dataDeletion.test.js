import { act, screen } from "@testing-library/react-native";
import { deleteAllData } from "../../actions/dataDeletion";
import { createReminderScheduler } from "../../notifications/reminderScheduler";
import { corruptDatabase } from "../../test/backups";
import { readOutcomesByDate } from "../../test/database";
import { listRequests, resetSystemState } from "../../test/expoNotificationsMock";
import { renderApp, renderAppOnDevice } from "../../test/renderApp";
import { waitUntilIdle } from "../../test/rendering";
import { createSeededDevice, launchOnDevice } from "../../test/services";
import { enterText, openTab, pressButton, queryButton, skipOnboarding } from "../../test/steps";

jest.mock("expo-notifications", () => require("../../test/expoNotificationsMock"));

test("withdraws an Undo that is still on offer", async () => {
  await renderApp({ initialUrl: "/day/2027-01-21" });
  await pressButton("Good day");
  await pressButton("Clear");
  expect(queryButton("Undo")).toBeOnTheScreen();

  await deleteDataInSettings();

  expect(queryButton("Undo")).toBeNull();
});

test("says so when files could not be removed", async () => {
  const { sharing } = await renderApp();
  sharing.deleteSharedFiles.mockRejectedValue(new Error("file is busy"));

  await deleteDataInSettings();

  expect(screen).toHavePathname("/onboarding");
  expect(screen.getByText(/couldn’t be removed/)).toBeOnTheScreen();
});

test("a replay of the launch response does not save a deleted answer again", async () => {
  const response = { date: "2027-01-21", outcome: "good" };
  const device = await createSeededDevice({ settings: { reminderEnabled: true } });
  device.reminderTray.respond(response);
  const { restartApp } = await renderAppOnDevice(device);
  await deleteDataInSettings();
  await skipOnboarding();

  await restartApp();
  await act(async () => device.reminderTray.respond(response));
  await waitUntilIdle();

  expect(await readOutcomesByDate(device.connection)).toEqual({});
});

describe("a reminder that outlived its stored id", () => {
  let device;

  beforeEach(async () => {
    resetSystemState();
    device = await createSeededDevice({ settings: { reminderEnabled: true } });
    device.reminderScheduler = createReminderScheduler(device.clock);
    await device.reminderScheduler.schedule("20:00", "2027-01-21");
  });

  test("is cancelled at the launch after an interrupted deletion", async () => {
    // Without watchReminders, nothing cancels it: the same as a kill right after the commit.
    await deleteAllData(await launchOnDevice(device));
    expect(listRequests()).toHaveLength(1);

    await renderAppOnDevice(device);

    expect(listRequests()).toEqual([]);
  });

  test("is cancelled when a corrupt database is replaced by an empty one", async () => {
    await corruptDatabase(device);
    await renderAppOnDevice(device);

    await pressButton("Start again");

    expect(listRequests()).toEqual([]);
  });
});

async function deleteDataInSettings() {
  await openTab("Settings");
  await pressButton("Delete all data");
  enterText("Type DELETE to confirm", "DELETE");
  await pressButton("Delete everything");
}
