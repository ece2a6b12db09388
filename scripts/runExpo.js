const { spawnSync } = require("node:child_process");

const EXPO_CLI_PATH = require.resolve("expo/bin/cli");

const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  // Skips the download of the standalone debugger and the online dependency checks.
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Runs Expo CLI without a network or an account, and exits this process if the command fails. */
function runExpo(cliArguments) {
  const { error, status } = spawnSync(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    env: { ...OFFLINE_ENVIRONMENT, ...process.env },
    stdio: "inherit",
  });

  if (error) {
    throw error;
  }

  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

module.exports = { runExpo };
