// Captures every state that the files in e2e/states/ export. A state has these fields:
//
// - name: the file name of the screenshot, after the name of the file that exports the state.
// - scenario: a file name in dev/scenarios/. Without it, the app is a fresh install.
// - path: the route to open; "/" by default.
// - now: the local time at launch; DEFAULT_NOW by default.
// - steps: functions of the Playwright page, run in order. See support/steps.js.
// - logsErrors: true when console errors are expected. Otherwise they fail the capture.
import fs from "node:fs";
import path from "node:path";
import { SCREENSHOT_DIRECTORY } from "../scripts/directories";
import { sharedPageTest, test } from "./support/fixtures";
import { openPreview, waitUntilIdle } from "./support/preview";

const DEFAULT_NOW = "2027-01-21T20:41";
const PALETTES = process.env.SCREENSHOT_PALETTES.split(",");
const STATE_DIRECTORY = path.join(__dirname, "states");

for (const { logsErrors, name, steps = [], ...location } of loadStates()) {
  const defineTest = location.scenario ? sharedPageTest : test;

  defineTest(name, async ({ consoleErrors, page }, { project }) => {
    await openPreview(page, { now: DEFAULT_NOW, ...location });

    for (const runStep of steps) {
      await runStep(page);
    }

    await capturePalettes(page, project.name, name);

    if (logsErrors) {
      consoleErrors.length = 0;
    }
  });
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

/** The app follows the system appearance live, so one page load serves every palette. */
async function capturePalettes(page, size, name) {
  for (const palette of PALETTES) {
    await page.emulateMedia({ colorScheme: palette });
    await waitUntilIdle(page);
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, size, `${name}-${palette}.png`),
    });
  }
}
