const { runNode } = require("./runNode");

/** Runs Expo CLI on projectDirectory, without needing a network or an account. */
function runExpo(projectDirectory, cliArguments, { isInteractive = false } = {}) {
  runNode([require.resolve("expo/bin/cli"), ...cliArguments, projectDirectory], {
    EXPO_NO_TELEMETRY: "1",
    EXPO_OFFLINE: "1",
    // Headless mode skips the optional debugger download, but it also hides the QR code.
    EXPO_UNSTABLE_HEADLESS: isInteractive ? "0" : "1",
  });
}

module.exports = { runExpo };
