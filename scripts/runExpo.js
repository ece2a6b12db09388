const { runNode } = require("./runNode");

const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  // Skips the download of the standalone debugger and the online dependency checks.
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Runs Expo CLI on projectDirectory, without a network or an account. */
function runExpo(projectDirectory, cliArguments) {
  runNode(
    [require.resolve("expo/bin/cli"), ...cliArguments, projectDirectory],
    OFFLINE_ENVIRONMENT
  );
}

module.exports = { runExpo };
