const path = require("node:path");
const { defineConfig } = require("@playwright/test");
const which = require("which");

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT || 4173);
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

function findChromium() {
  const executablePath = process.env.CHROMIUM_PATH || which.sync("chromium", { nothrow: true });

  if (!executablePath) {
    throw new Error("chromium is not on PATH. Set CHROMIUM_PATH to a Chromium or Chrome binary.");
  }

  return executablePath;
}

module.exports = defineConfig({
  testDir: path.join(__dirname, "e2e"),
  // Playwright empties outputDir, so concurrent runs each need their own.
  outputDir: path.join(__dirname, "test-results", String(PREVIEW_PORT)),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: "list",
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    baseURL: PREVIEW_URL,
    launchOptions: {
      args: [
        // Phones do not hint glyphs, and hinting changes the width of text.
        "--font-render-hinting=none",
        // Chromium can reach no host but the preview server.
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
      ],
      executablePath: findChromium(),
    },
    locale: "en-US",
    timezoneId: "America/New_York",
    viewport: { width: 390, height: 844 },
  },
  webServer: {
    command: `node scripts/servePreview.js ${PREVIEW_PORT}`,
    cwd: __dirname,
    url: PREVIEW_URL,
  },
});
