const fs = require("node:fs");
const path = require("node:path");

const { TOOLING_DIRECTORIES } = require("../directories");

// Source map paths are relative to the repository root and start with a slash.
const ENTRY_POINT_PATH = "/index.js";

/** Returns the size and module paths of the bundle that `expo export` wrote for platform. */
function readBundle(exportDirectory, platform) {
  const { fileMetadata } = readJson(path.join(exportDirectory, "metadata.json"));
  const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle);

  return {
    byteCount: fs.statSync(bundlePath).size,
    sourcePaths: readJson(`${bundlePath}.map`).sources,
  };
}

function findBundleViolations(sourcePaths) {
  if (!sourcePaths.includes(ENTRY_POINT_PATH)) {
    return [`source map does not list ${ENTRY_POINT_PATH}, so its path format is unsupported`];
  }

  return sourcePaths.filter(isToolingPath).map((sourcePath) => `unexpected module ${sourcePath}`);
}

function isToolingPath(sourcePath) {
  return TOOLING_DIRECTORIES.some((directory) => sourcePath.startsWith(`/${directory}/`));
}

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, "utf8"));
}

module.exports = { findBundleViolations, readBundle };
