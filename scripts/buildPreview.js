// Exports the browser preview in production mode. Arguments pass through to `expo export`.
const { DEV_DIRECTORY, PREVIEW_DIRECTORY } = require("./directories");
const { runExpo } = require("./runExpo");

runExpo(DEV_DIRECTORY, [
  "export",
  ...process.argv.slice(2),
  "--platform=web",
  `--output-dir=${PREVIEW_DIRECTORY}`,
]);
