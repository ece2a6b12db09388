import { createArchive } from "../../test/csvSamples";
import { parseLoopArchive } from "../../utils/import/loopArchive";

const MEGABYTE = 2 ** 20;

test("refuses a small archive whose files together unzip to more than 25 MB", () => {
  const archiveBytes = createArchive({
    "001 Walk/Checkmarks.csv": "\n".repeat(13 * MEGABYTE),
    "002 Read/Checkmarks.csv": "\n".repeat(12 * MEGABYTE),
    "Habits.csv": "Position,Name\n001,Walk\n002,Read\n",
  });

  expect(archiveBytes.length).toBeLessThan(MEGABYTE);
  expect(() => parseLoopArchive(archiveBytes)).toThrow("more than 25 MB");
});
