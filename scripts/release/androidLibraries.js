const { execFileSync } = require("node:child_process");
const path = require("node:path");

const { ROOT_DIRECTORY } = require("../directories");

/** Returns the Gradle project directories of React Native and every autolinked library. */
function listLibraryDirectories() {
  const { modules } = runAutolinking("resolve");
  const { dependencies, reactNativePath } = runAutolinking("react-native-config");

  return [
    path.join(reactNativePath, "ReactAndroid"),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
}

function runAutolinking(command) {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/autolinking"), command, "--platform=android", "--json"],
    { cwd: ROOT_DIRECTORY, encoding: "utf8" }
  );

  return JSON.parse(output);
}

module.exports = { listLibraryDirectories };
