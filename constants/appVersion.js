import appManifest from "../app.json";

export const APP_VERSION_NAME = appManifest.expo.version;
