// Captures every state in e2e/states/ on the device that the Playwright project names.
// A capture fails, after writing its files, when a word wraps in the middle.
import path from "node:path";
import { expect } from "@playwright/test";
import { SCREENSHOT_DIRECTORY } from "../scripts/directories";
import { listBrokenWords } from "./support/brokenWords";
import { DEVICES } from "./support/devices";
import { setPalette } from "./support/preview";
import { defineStateTests } from "./support/states";

const PALETTES = process.env.SCREENSHOT_PALETTES.split(",");

defineStateTests(async ({ name, openState, page }, { project }) => {
  const { insets, query } = DEVICES[project.name];
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await openState(query);

  for (const palette of PALETTES) {
    await setPalette(page, palette);
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, project.name, `${name}-${palette}.png`),
    });
  }

  expect.soft(await listBrokenWords(page)).toEqual([]);
  await devToolsSession.detach();
});
