const expoPreset = require("jest-expo/jest-preset");

/** Packages that publish ES modules only, in addition to those that jest-expo transforms. */
const ES_MODULE_PACKAGES = ["@rcaferati", "@shopify/flash-list", "react-error-boundary"];

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/test"],
  resolver: "react-native-worklets/jest/resolver.js",
  // Metro bundles this source. The compiled copy that Jest would pick has lost its worklets.
  moduleNameMapper: {
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setupJest.ts"],
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
  ),
  testTimeout: 60_000,
};
