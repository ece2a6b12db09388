const { spawnSync } = require("node:child_process");

/** Runs Node with `environment` added to process.env, and exits this process if the child fails. */
function runNode(nodeArguments, environment = {}) {
  const { error, status } = spawnSync(process.execPath, nodeArguments, {
    env: { ...process.env, ...environment },
    stdio: "inherit",
  });

  if (error) {
    throw error;
  }

  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

module.exports = { runNode };
