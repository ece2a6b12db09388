const { defineConfig } = require("@playwright/test");

const baseConfig = require("../playwright.config");

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

module.exports = defineConfig(baseConfig, {
  testMatch: "capture.js",
  reporter: "dot",
  workers: "100%",
  use: { contextOptions: { reducedMotion: "reduce" }, deviceScaleFactor: 2 },
  projects: VIEWPORTS.map((viewport) => ({
    name: `${viewport.width}x${viewport.height}`,
    use: { viewport },
  })),
});
