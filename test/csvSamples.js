// Small files in the formats of the apps that Lovage imports from.

import { strToU8, zipSync } from "fflate";

export const CSV_SAMPLES = {
  daylio: `full_date,date,weekday,time,mood,activities,note_title,note
2026-12-14,December 14,Monday,8:30 pm,bad,"work | late shift","Long day","One<br>Two"
2026-12-14,December 14,Monday,9:00 am,good,"","",""
2026-12-03,December 3,Thursday,9:00 pm,rad,"friends","",""`,
  libra: `#Version:6
#Units:lb

#date;weight;weight trend;body fat;log
2026-12-03T12:15:00.000Z;155.1;155.1;;
2026-12-15T02:10:00.000Z;154.3;154.9;;`,
  openScale: `biceps,bone,comment,dateTime,fat,weight
0.0,0.0,,2026-12-03 07:15,0.0,70.5`,
  spreadsheet: `Date,Outcome,Note,Tags,Weight (kg)
2026-12-03,Good,Café,Picnic,70.5
2026-12-14,Hard,,,70.25`,
  wayOfLife: `Date,Eating,Notes (Eating),Walk,Notes (Walk)
2026-12-03,Green,Calm,Red,-
2026-12-14,Red,-,-,-
2026-12-15,Blue,-,Green,Park`,
  withings: `Date,"Weight (lb)","Fat mass (lb)",Comments
"2026-12-14 07:10:00",154.32,30.1,`,
};

export const LOOP_ARCHIVE = createArchive({
  "001 Mindful eating/Checkmarks.csv":
    "Date,Value,Notes\n2026-12-15,YES_MANUAL,Calm\n2026-12-14,NO,\n2026-12-13,SKIP,\n",
  "002 Pages/Checkmarks.csv": "Date,Value,Notes\n2026-12-15,2000,\n",
  "003/Checkmarks.csv": "Date,Value,Notes\n2026-12-01,YES_MANUAL,\n",
  "004 Stretch/Checkmarks.csv": "Date,Value,Notes\n",
  "Habits.csv":
    "Position,Name,Type\n001,Mindful eating,YES_NO\n002,Pages,NUMERICAL\n003,散步,YES_NO\n004,Stretch,YES_NO\n",
});

export const OLD_LOOP_ARCHIVE = createArchive({
  "001 Walk/Checkmarks.csv": "2026-12-15,2\n2026-12-14,1\n2026-12-13,0\n",
  "Habits.csv": "Position,Name\n001,Walk\n",
});

export function createArchive(textsByPath) {
  return zipSync(
    Object.fromEntries(Object.entries(textsByPath).map(([path, text]) => [path, strToU8(text)])),
    { mtime: "2027-01-01T12:00" }
  );
}
