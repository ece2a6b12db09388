import { strToU8, zipSync } from "fflate";
import { generateBackupText } from "../../dev/sampleData/sampleBackup";
import {
  chooseFile,
  pressButton,
  scrollToText,
  selectSegment,
  waitForText,
} from "../support/steps";

const SPREADSHEET = [
  "My food diary",
  "Date;Mood;Note;Tags;Weight;Steps",
  "03/01/2027;good;Cooked at home;Slept well;68,4;9000",
  "04/01/2027;meh;;;;4000",
  `05/01/2027;hard;${"A long day. ".repeat(30)};Stressed, Tired;;`,
  "06/01/2027;good;;;;",
  "06/01/2027;hard;;;680;",
  "Total;;;;;13000",
].join("\n");
const LOOP_ARCHIVE = zipSync({
  "001 Eat mindfully/Checkmarks.csv": strToU8("Date,Value,Notes\n2027-01-05,YES_MANUAL,\n"),
  "002 Walk/Checkmarks.csv": strToU8("Date,Value,Notes\n"),
  "Habits.csv": strToU8("Position,Name,Type\n001,Eat mindfully,YES_NO\n002,Walk,YES_NO\n"),
});

const OPEN_BACKUP = importFile("lovage-2027-01-20.json", generateBackupText("2027-01-20"));
const OPEN_SPREADSHEET = importFile("diary.csv", SPREADSHEET);
const RESTORE_BACKUP = [OPEN_BACKUP, pressButton("Restore"), waitForText("Your history is here")];

export const states = [
  { name: "reading", fileRead: "pending", steps: [OPEN_BACKUP, waitForText("Reading your file")] },
  {
    name: "saving",
    scenario: "saves-pending",
    steps: [OPEN_BACKUP, pressButton("Restore"), scrollToText("Saving your history")],
  },
  { name: "backup", steps: [OPEN_BACKUP, waitForText("will be added")] },
  { name: "backup-differences", steps: [OPEN_BACKUP, pressButton(/days differ/)] },
  { name: "backup-unchanged", steps: [...RESTORE_BACKUP, OPEN_BACKUP, waitForText("No new days")] },
  {
    name: "undo",
    steps: [...RESTORE_BACKUP, pressButton(/^Undo last import/), waitForText("Undo import")],
  },
  {
    name: "invalid-file",
    steps: [importFile("backup.json", "{}"), waitForText("can’t be imported")],
  },
  {
    name: "loop-habits",
    steps: [importFile("loop.zip", LOOP_ARCHIVE), waitForText("Eat mindfully")],
  },
  { name: "csv-questions", steps: [OPEN_SPREADSHEET, pressButton("Preview")] },
  { name: "csv-values", steps: [OPEN_SPREADSHEET, scrollToText("“meh”")] },
  {
    name: "csv-preview",
    steps: [
      OPEN_SPREADSHEET,
      selectSegment("Jan 3, 2027"),
      selectSegment("kg"),
      pressButton("Preview"),
      pressButton(/left out, in whole or in part/),
      pressButton(/several rows/),
    ],
  },
].map((state) => ({ path: "/settings", scenario: "three-days", ...state }));

function importFile(fileName, content) {
  return chooseFile("Restore or import", fileName, content);
}
