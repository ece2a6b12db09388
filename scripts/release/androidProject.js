const fs = require("node:fs");
const path = require("node:path");
const { AndroidConfig } = require("expo/config-plugins");

const { compareWithAllowList } = require("./allowList");
const { listLibraryDirectories } = require("./androidLibraries");
const { MAVEN_PERMISSIONS } = require("./mavenPermissions");

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const ALLOWED_RELEASE_PERMISSIONS = [
  // expo-screen-capture registers a callback that requires this at launch on Android 14 and later.
  "android.permission.DETECT_SCREEN_CAPTURE",
  "android.permission.POST_NOTIFICATIONS",
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "android.permission.VIBRATE",
];

const ALLOWED_DEBUG_PERMISSIONS = [
  ...ALLOWED_RELEASE_PERMISSIONS,
  "android.permission.INTERNET",
  "android.permission.SYSTEM_ALERT_WINDOW",
];

async function findAndroidViolations(projectDirectory) {
  const appDirectory = path.join(projectDirectory, "android", "app");
  const gradleDirectories = [...listLibraryDirectories(), appDirectory];
  const releasePermissions = await mergePermissions(gradleDirectories, "release");
  const debugPermissions = await mergePermissions(gradleDirectories, "debug");

  return [
    ...compareWithAllowList("release permission", releasePermissions, ALLOWED_RELEASE_PERMISSIONS),
    ...compareWithAllowList("debug permission", debugPermissions, ALLOWED_DEBUG_PERMISSIONS),
    ...(await findBackupViolations(appDirectory)),
  ];
}

/**
 * Returns the permissions that Gradle's manifest merger keeps for buildType. gradleDirectories is
 * in ascending order of priority.
 */
async function mergePermissions(gradleDirectories, buildType) {
  const manifestPaths = gradleDirectories
    .flatMap((directory) => ["main", buildType].map((name) => getManifestPath(directory, name)))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  const declarations = await Promise.all(manifestPaths.map(readPermissionDeclarations));
  const permissions = new Set(MAVEN_PERMISSIONS);

  for (const { isRemoval, name } of declarations.flat()) {
    if (isRemoval) {
      permissions.delete(name);
    } else {
      permissions.add(name);
    }
  }

  return [...permissions];
}

async function readPermissionDeclarations(manifestPath) {
  const { manifest } = await readAndroidManifestAsync(manifestPath);

  return ["uses-permission", "uses-permission-sdk-23"]
    .flatMap((tagName) => manifest[tagName] ?? [])
    .map(({ $: attributes }) => ({
      isRemoval: attributes["tools:node"] === "remove",
      name: attributes["android:name"],
    }));
}

async function findBackupViolations(appDirectory) {
  const manifest = await readAndroidManifestAsync(getManifestPath(appDirectory, "main"));
  const allowBackup = getMainApplicationOrThrow(manifest).$["android:allowBackup"];

  return allowBackup === "false" ? [] : [`android:allowBackup is ${allowBackup}, expected false`];
}

function getManifestPath(gradleDirectory, sourceSet) {
  return path.join(gradleDirectory, "src", sourceSet, "AndroidManifest.xml");
}

module.exports = { findAndroidViolations };
