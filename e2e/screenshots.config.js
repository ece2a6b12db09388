const { defineConfig } = require("@playwright/test");

const baseConfig = require("../playwright.config");
const { DEVICES } = require("./support/devices");

module.exports = defineConfig(baseConfig, {
  testMatch: "capture.js",
  reporter: "dot",
  workers: "100%",
  use: { contextOptions: { reducedMotion: "reduce" }, deviceScaleFactor: 2 },
  projects: Object.entries(DEVICES).map(([name, { viewport }]) => ({ name, use: { viewport } })),
});
