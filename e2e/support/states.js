// The catalogue of states that the files in e2e/states/ export. A state has these fields:
//
// - name: follows the name of the file that exports the state, in test and screenshot names.
// - scenario: a file name in dev/scenarios/. Without it, the app is a fresh install.
// - path: the route to open; "/" by default.
// - now: the local time at launch; DEFAULT_NOW by default.
// - steps: functions of the Playwright page, run in order. See steps.js.
// - logsErrors: true when console errors are expected. Otherwise they fail the test.
import fs from "node:fs";
import path from "node:path";
import { sharedPageTest, test } from "./fixtures";
import { openPreview } from "./preview";

const DEFAULT_NOW = "2027-01-21T20:41";
const STATE_DIRECTORY = path.join(__dirname, "..", "states");

/**
 * Defines one test for each state, which calls testState({ name, openState, page }, testInfo).
 * openState(query) brings page to the state, with query as additional search parameters.
 */
export function defineStateTests(testState) {
  for (const { logsErrors, name, steps = [], ...location } of loadStates()) {
    const defineTest = location.scenario ? sharedPageTest : test;

    defineTest(name, async ({ consoleErrors, page }, testInfo) => {
      async function openState(query) {
        await openPreview(page, { now: DEFAULT_NOW, ...location, ...query });

        for (const runStep of steps) {
          await runStep(page);
        }
      }

      await testState({ name, openState, page }, testInfo);

      if (logsErrors) {
        consoleErrors.length = 0;
      }
    });
  }
}

function loadStates() {
  return fs
    .readdirSync(STATE_DIRECTORY)
    .filter((fileName) => fileName.endsWith(".js"))
    .flatMap((fileName) => {
      const { states } = require(path.join(STATE_DIRECTORY, fileName));
      const area = path.basename(fileName, ".js");

      return states.map((state) => ({ ...state, name: `${area}-${state.name}` }));
    });
}
