// Serves the dev entry point to Expo Go and to the browser. Arguments pass through to `expo start`.
const { DEV_DIRECTORY } = require("./directories");
const { runExpo } = require("./runExpo");

runExpo(DEV_DIRECTORY, ["start", "--go", ...process.argv.slice(2)], {
  isInteractive: process.stdout.isTTY,
});
