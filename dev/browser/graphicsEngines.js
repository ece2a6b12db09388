import { setWasmUrl } from "@lottiefiles/dotlottie-react";
import lottieWasm from "@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitWasm from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { Asset } from "expo-asset";

// Both files belong to transitive dependencies, so each matches the version of its loader.

/** Points Lottie and Skia at bundled WebAssembly files. By default they request them from a CDN. */
export async function loadGraphicsEngines() {
  setWasmUrl(Asset.fromModule(lottieWasm).uri);
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });
}
