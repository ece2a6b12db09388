import "@expo/metro-runtime";
// Installs the loader that import() needs.
import "expo";
import { Platform } from "react-native";

if (Platform.OS === "web") {
  // A static import would break the phone bundles, because CanvasKit requires Node's fs module.
  import("./browser/preview").then(({ startPreview }) => startPreview());
} else {
  // A phone needs no stand-ins, so it runs the release entry point.
  require("../index");
}
