const path = require("node:path");

const ROOT_DIRECTORY = path.resolve(__dirname, "..");

module.exports = {
  DEV_DIRECTORY: path.join(ROOT_DIRECTORY, "dev"),
  PREVIEW_DIRECTORY: path.resolve(ROOT_DIRECTORY, process.env.PREVIEW_DIRECTORY || "dev/dist"),
  ROOT_DIRECTORY,
  SCREENSHOT_DIRECTORY: path.resolve(
    ROOT_DIRECTORY,
    process.env.SCREENSHOT_DIRECTORY || "screenshots"
  ),
  // Top-level directories whose code never ships.
  TOOLING_DIRECTORIES: ["__tests__", "bench", "dev", "e2e", "plugins", "scripts", "test"],
};
