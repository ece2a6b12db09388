import { screen } from "@testing-library/react-native";
import { createBackupText } from "../../test/backups";
import {
  createCheckIns,
  createConsecutiveCheckIns,
  createWeightEntries,
} from "../../test/builders";
import { failStatements, readRowsByTable } from "../../test/database";
import { renderApp } from "../../test/renderApp";
import { waitUntilIdle } from "../../test/rendering";
import { readScreenState } from "../../test/screenState";
import {
  chooseFile,
  enterText,
  performGesture,
  pickDateTime,
  pickOption,
  pressButton,
  setSwitch,
  toggleChip,
} from "../../test/steps";

const TODAY = { checkIns: createCheckIns({ "2027-01-21": "challenging" }) };
const YESTERDAY_PROMPT = { settings: { firstLaunchDate: "2027-01-01" } };
const MOVE_PROMPT = { ...YESTERDAY_PROMPT, now: "2027-01-21T00:30Z" };
const WEEK_PROMPT = {
  checkIns: createCheckIns({ "2027-01-16": "good" }),
  now: "2027-01-17T20:00Z",
};
const EXPORT_PROMPT = { checkIns: createConsecutiveCheckIns(30, "2027-01-21") };
const SETTINGS = {
  initialUrl: "/settings",
  settings: { reminderEnabled: true, weightEnabled: true },
};
const TAGS = { initialUrl: "/tags" };
const BACKUPS = { initialUrl: "/backups", settings: { backupDirectoryUri: "content://tree/Old" } };
const WEIGHT = {
  initialUrl: "/weight",
  settings: { weightEnabled: true },
  weightEntries: createWeightEntries({ "2027-01-21": 70 }),
};
const BACKUP_TEXT = createBackupText({ checkIns: createCheckIns({ "2027-01-05": "good" }) });

// [control, renderApp options, the step that saves, an optional step before it]. A sheet that
// closes on confirmation is opened by the step that saves, so the screen under it is compared.
const CONTROLS = [
  ["an outcome button", TODAY, () => pressButton("Good day")],
  ["a note", TODAY, waitUntilIdle, () => enterText("What made today hard?", "Late lunch")],
  ["a tag chip", TODAY, () => toggleChip("Stressed")],
  ["Save on a new tag", TODAY, () => pressButton("Save"), enterNewTag],
  ["Clear today", TODAY, clearToday],
  ["Undo of a clear", TODAY, () => pressButton("Undo"), clearToday],
  ["an outcome in Day Detail", { initialUrl: "/day/2027-01-20" }, () => pressButton("Good day")],
  ["Clear in Day Detail", EXPORT_PROMPT, () => pressButtons(/^Wednesday, January 20/, "Clear")],
  ["an answer about yesterday", YESTERDAY_PROMPT, () => pressButton("Yesterday was good")],
  ["Move to yesterday", MOVE_PROMPT, () => pressButton(/^Move to/), () => pressButton("Good day")],
  ["Dismiss on yesterday's prompt", YESTERDAY_PROMPT, () => pressButton("Dismiss")],
  ["Dismiss on the week's prompt", WEEK_PROMPT, () => pressButton("Dismiss")],
  ["Dismiss on the export prompt", EXPORT_PROMPT, () => pressButton("Dismiss")],
  ["Start", { isFreshInstall: true }, () => pressButton("Start"), () => pressButton("Skip")],
  ["Save on a weight", WEIGHT, () => pressButton("Save"), enterNewWeight],
  ["Delete entry", WEIGHT, () => pressButton("Delete entry"), () => pressButton(/^Today, 70/)],
  ["Undo of a deleted weight", WEIGHT, () => pressButton("Undo"), deleteWeight],
  ["Daily reminder", SETTINGS, () => setSwitch("Daily reminder", false)],
  ["the reminder's time", SETTINGS, () => pickDateTime(/^Time/, "07:30")],
  ["Weight tracking", SETTINGS, () => setSwitch("Weight tracking", false)],
  ["Unit", SETTINGS, () => pickOption("Unit", "lb"), () => pressButton(/^Unit/)],
  ["Appearance", SETTINGS, () => pickOption("Appearance", "dark"), () => pressButton(/^Appear/)],
  ["Show streaks", SETTINGS, () => setSwitch("Show streaks", false)],
  ["App lock", SETTINGS, () => setSwitch("App lock", true)],
  ["Restore", SETTINGS, () => pressButton("Restore"), chooseBackup],
  ["Undo import", SETTINGS, () => pressButtons(/^Undo last/, "Undo import"), restoreChosenBackup],
  ["Hide tag", TAGS, () => pressButton("Hide tag"), () => pressButton(/^Tired/)],
  ["Backup folder", BACKUPS, () => pressButton(/^Backup folder/)],
  ["Stop using this folder", BACKUPS, () => pressButton(/^Stop using/)],
  ["Diagnostics", { initialUrl: "/about" }, () => setSwitch("Diagnostics", false)],
  [
    "Delete everything",
    { ...TODAY, initialUrl: "/delete-data" },
    () => pressButton("Delete everything"),
    () => enterText("Type DELETE to confirm", "DELETE"),
  ],
].map(([name, options, save, prepare]) => ({ name, options, prepare, save }));

test.each(CONTROLS)(
  "a failed save by $name leaves the screen as it was and shows the toast",
  async ({ options, prepare, save }) => {
    const services = await renderApp(options);
    await prepare?.(services);
    const expectedState = readScreenState();
    failStatements(services.connection, /COMMIT/);

    await save();

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(readScreenState()).toEqual(expectedState);
  }
);

test.each([
  ["check-in", TODAY, clearToday],
  ["weight", WEIGHT, deleteWeight],
])("a failed Undo of a removed %s can be retried", async (_name, options, removeRecord) => {
  const { connection } = await renderApp(options);
  const { check_ins, weight_entries } = await readRowsByTable(connection);
  await removeRecord();
  const stopFailing = failStatements(connection, /COMMIT/);
  await pressButton("Undo");
  stopFailing();

  await pressButton("Undo");

  expect(await readRowsByTable(connection)).toMatchObject({ check_ins, weight_entries });
});

async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

async function clearToday() {
  await performGesture("challenging-long-press");
  await pressButton("Clear today");
}

async function enterNewTag() {
  await pressButtons("More…", "New tag");
  enterText("Tag name", "Night shift");
}

async function enterNewWeight() {
  await pressButton("Add");
  enterText("Weight in kg", "71");
}

function deleteWeight() {
  return pressButtons(/^Today, 70/, "Delete entry");
}

function chooseBackup(services) {
  return chooseFile(services, "backup.json", BACKUP_TEXT);
}

async function restoreChosenBackup(services) {
  await chooseBackup(services);
  await pressButton("Restore");
}
