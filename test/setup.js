import "@shopify/react-native-skia/jestSetup";
import { UIManager } from "react-native";
import { setUpTests } from "react-native-reanimated";

// The real Reanimated, instead of the mock that expo-router/testing-library installs, whose
// makeMutable() lacks get(). It reads Reduce Motion only on import, so tests set the hook's value.
jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: jest.fn(() => false),
}));

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest")
);

// The test renderer has no native view tags, and the sheet warns when its scroll view has none.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));

// Gesture Handler binds setImmediate on import, but renderRouter installs a new fake clock, so a
// gesture would keep the callbacks of its first render.
jest.mock("react-native-gesture-handler/src/ghQueueMicrotask", () => ({
  ghQueueMicrotask: (callback) => setImmediate(callback),
}));

// The Android picker's focus() reads its view manager's config, which the preset does not define.
const getPresetViewManagerConfig = UIManager.getViewManagerConfig.getMockImplementation();
UIManager.getViewManagerConfig.mockImplementation((name) =>
  name.startsWith("RNCAndroid")
    ? { Commands: { focus: "focus" } }
    : getPresetViewManagerConfig(name)
);

// React captures a stack trace for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

setUpTests();
