// Checks the generated native projects and the release bundles. See docs/release.md.
const path = require("node:path");

const { ROOT_DIRECTORY } = require("./directories");
const { HAS_HERMES_COMPILER, PLATFORMS, exportBundles } = require("./exportBundles");
const { findAndroidViolations } = require("./release/androidProject");
const { findBundleViolations, readBundle } = require("./release/bundle");
const { findIosViolations } = require("./release/iosProject");
const { prebuildTemporaryProject } = require("./release/prebuild");

const BUNDLE_DIRECTORY = path.join(ROOT_DIRECTORY, "dist", "release");
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 5_600_000;

async function checkNativeProjects() {
  const projectDirectory = prebuildTemporaryProject();

  reportViolations("ios project", await findIosViolations(projectDirectory));
  reportViolations("android project", await findAndroidViolations(projectDirectory));
}

function checkBundles() {
  exportBundles(ROOT_DIRECTORY, BUNDLE_DIRECTORY);

  for (const platform of PLATFORMS) {
    const { byteCount, sourcePaths } = readBundle(BUNDLE_DIRECTORY, platform);
    const checkName = `${platform} bundle (${formatBundleSize(byteCount)})`;
    reportViolations(checkName, [
      ...findBundleViolations(sourcePaths),
      ...findSizeViolations(byteCount),
    ]);
  }
}

// The budget is for bytecode, so it does not apply to a JavaScript bundle.
function findSizeViolations(byteCount) {
  return HAS_HERMES_COMPILER && byteCount > MAX_BYTECODE_BYTES
    ? [`byteCount ${byteCount} is above the budget of ${formatBundleSize(MAX_BYTECODE_BYTES)}`]
    : [];
}

function formatBundleSize(byteCount) {
  const format = HAS_HERMES_COMPILER ? "Hermes bytecode" : "JavaScript";

  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB of ${format}`;
}

function reportViolations(checkName, violations) {
  if (violations.length === 0) {
    console.log(`PASS ${checkName}`);
    return;
  }

  console.error([`FAIL ${checkName}`, ...violations].join("\n  "));
  process.exitCode = 1;
}

checkNativeProjects().then(checkBundles);
