import { readFileSync } from "node:fs";
import { join } from "node:path";

/** Returns the text of the file called fileName in test/fixtures. */
export function readFixture(fileName) {
  return readFileSync(join(__dirname, "fixtures", fileName), "utf8");
}
