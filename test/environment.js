const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");
const initializeSqlJs = require("sql.js");

// Jest loads this module once per worker, so each WebAssembly module is compiled once per worker.
const canvasKitPromise = initializeCanvasKit();
const sqlJsPromise = initializeSqlJs();

/** Node with React Native's export conditions, plus the CanvasKit (Skia) and SQL globals. */
module.exports = class TestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
    this.global.SQL = await sqlJsPromise;
  }
};
