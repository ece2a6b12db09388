const path = require("node:path");
const { XML } = require("expo/config-plugins");

const { compareWithAllowList } = require("./allowList");

const ALLOWED_ENTITLEMENTS = [];
const ALLOWED_ACCESS_KEYS = ["NSFaceIDUsageDescription"];

/** Matches the Info.plist keys that request access, or expose the app's files to other apps. */
const ACCESS_KEY_PATTERN =
  /UsageDescription|UIBackgroundModes|UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace/;

async function findIosViolations(projectDirectory) {
  const targetDirectory = path.join(projectDirectory, "ios", "Lovage");
  const entitlements = await readPlistKeys(path.join(targetDirectory, "Lovage.entitlements"));
  const infoKeys = await readPlistKeys(path.join(targetDirectory, "Info.plist"));
  const accessKeys = infoKeys.filter((key) => ACCESS_KEY_PATTERN.test(key));

  return [
    ...compareWithAllowList("entitlement", entitlements, ALLOWED_ENTITLEMENTS),
    ...compareWithAllowList("Info.plist key", accessKeys, ALLOWED_ACCESS_KEYS),
  ];
}

async function readPlistKeys(plistPath) {
  const { plist } = await XML.readXMLAsync({ path: plistPath });

  return plist.dict[0].key ?? [];
}

module.exports = { findIosViolations };
