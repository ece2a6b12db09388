// Usage: npm run screenshots -- [NAME...] [--palette=light|dark] [--size=SIZE]
// Captures each state in e2e/states/ whose name matches a NAME, from the last `preview:build`.
// SIZE is a key of DEVICES in e2e/support/devices.js. The default is every size and palette.
const { parseArgs } = require("node:util");

const { runNode } = require("./runNode");

const { positionals: names, values: options } = parseArgs({
  allowPositionals: true,
  options: {
    palette: { type: "string", multiple: true, default: ["light", "dark"] },
    size: { type: "string", multiple: true, default: [] },
  },
});

runNode(
  [
    require.resolve("@playwright/test/cli"),
    "test",
    `--config=${require.resolve("../e2e/screenshots.config")}`,
    `--grep=${names.join("|")}`,
    ...options.size.map((size) => `--project=${size}`),
  ],
  { SCREENSHOT_PALETTES: options.palette.join(",") }
);
