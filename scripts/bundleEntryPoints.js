// Bundles both entry points for iOS and Android, which finds imports that only a browser resolves.
const path = require("node:path");

const { DEV_DIRECTORY, ROOT_DIRECTORY } = require("./directories");
const { runExpo } = require("./runExpo");

const PROJECT_DIRECTORIES = { release: ROOT_DIRECTORY, dev: DEV_DIRECTORY };

// React Native ships no Hermes compiler for Linux on Arm.
const hasHermesCompiler = !(process.platform === "linux" && process.arch === "arm64");

for (const [name, projectDirectory] of Object.entries(PROJECT_DIRECTORIES)) {
  runExpo(projectDirectory, [
    "export",
    "--platform=ios",
    "--platform=android",
    `--output-dir=${path.join(ROOT_DIRECTORY, "dist", name)}`,
    ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
  ]);
}
