// Bundles the dev entry point for iOS and Android, which finds imports that only a browser resolves.
const path = require("node:path");

const { DEV_DIRECTORY, ROOT_DIRECTORY } = require("./directories");
const { exportBundles } = require("./exportBundles");

exportBundles(DEV_DIRECTORY, path.join(ROOT_DIRECTORY, "dist", "dev"));
