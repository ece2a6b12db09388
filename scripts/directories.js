const path = require("node:path");

const ROOT_DIRECTORY = path.resolve(__dirname, "..");
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");
const PREVIEW_DIRECTORY = path.resolve(ROOT_DIRECTORY, process.env.PREVIEW_DIRECTORY || "dev/dist");

module.exports = { DEV_DIRECTORY, PREVIEW_DIRECTORY, ROOT_DIRECTORY };
