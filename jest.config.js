/** Tests of code that does not import React Native. They run once, in the node project. */
const NODE_TEST_DIRECTORIES = ["actions", "storage", "utils"].map(
  (directory) => `<rootDir>/__tests__/${directory}/`
);

/** Name prefixes of the packages that are published as ES modules or JSX. */
const UNTRANSPILED_PACKAGES = [
  "@expo",
  "@gorhom",
  "@react-native",
  "@shopify/react-native-skia",
  "d3-",
  "expo",
  "internmap",
  "lottie-react-native",
  "lucide-react-native",
  "react-native",
  "standard-navigation",
  "victory-native",
];

const REACT_SOURCE_PATTERN = "^(?!.*/node_modules/).*/(app|components|context|hooks)/.*\\.js$";

const SHARED_OPTIONS = {
  clearMocks: true,
  fakeTimers: { enableGlobally: true },
  // Under React Native's export conditions, this package resolves to an ES module.
  moduleNameMapper: { "^@badrap/valita$": require.resolve("@badrap/valita") },
  testEnvironment: "<rootDir>/test/environment.js",
};

const NODE_PROJECT = {
  ...SHARED_OPTIONS,
  displayName: "node",
  setupFilesAfterEnv: ["<rootDir>/test/failOnConsoleError.js"],
  testMatch: NODE_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.js`),
};

function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform["\\.[jt]sx?$"];
  const reactCompilerCaller = { ...babelOptions.caller, supportsReactCompiler: true };

  return {
    ...SHARED_OPTIONS,
    displayName: platform,
    // Loads the same sources as Metro: worklets in the CommonJS builds capture whole modules.
    moduleNameMapper: {
      ...SHARED_OPTIONS.moduleNameMapper,
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
      "^react-native-gesture-handler$": "react-native-gesture-handler/src",
      "^react-native-gesture-handler/jest-utils$": "react-native-gesture-handler/src/jestUtils",
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/failOnConsoleError.js", "<rootDir>/test/setup.js"],
    testMatch: ["<rootDir>/__tests__/**/*.test.js"],
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES,
    transform: {
      "\\.mjs$": [transformer, babelOptions],
      [REACT_SOURCE_PATTERN]: [transformer, { ...babelOptions, caller: reactCompilerCaller }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: [NODE_PROJECT, createPlatformProject("ios"), createPlatformProject("android")],
  // With an empty cache, the first test of a file also transforms every route.
  testTimeout: 120000,
};
