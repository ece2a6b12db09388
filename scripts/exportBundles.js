const { runExpo } = require("./runExpo");

const PLATFORMS = ["ios", "android"];

// React Native ships no Hermes compiler for Linux on Arm.
const HAS_HERMES_COMPILER = !(process.platform === "linux" && process.arch === "arm64");

/** Writes a production bundle and its source map for each platform to outputDirectory. */
function exportBundles(projectDirectory, outputDirectory) {
  runExpo(projectDirectory, [
    "export",
    "--source-maps",
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
    `--output-dir=${outputDirectory}`,
  ]);
}

module.exports = { HAS_HERMES_COMPILER, PLATFORMS, exportBundles };
