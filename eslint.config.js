const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** Imports run one way: ui → app → protocol, storage → domain, config. */
const FORBIDDEN_LAYERS = {
  domain: ["config", "device", "protocol", "storage", "app", "ui"],
  config: ["device", "protocol", "storage", "app", "ui"],
  device: ["protocol", "storage", "app", "ui"],
  protocol: ["storage", "app", "ui"],
  storage: ["protocol", "app", "ui"],
  app: ["ui"],
};

const layerZones = Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
  target: `./src/${layer}`,
  from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
}));

module.exports = defineConfig([
  globalIgnores(["server/", "build/", "dist/", "android/", "ios/", "src/protocol/schema.generated.ts"]),
  expoConfig,
  {
    // The type check covers these, and the rules parse every imported package.
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["index.ts", "src/**"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            { target: ["./index.ts", "./src"], from: ["./dev", "./server", "./test", "./e2e", "./bench"] },
            {
              target: ["./src/app", "./src/protocol", "./src/storage", "./src/ui"],
              from: "./src/device/native",
              message: "Only index.ts imports the native adapters.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["index.ts", "{src,dev,bench,plugins}/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["src/ui/navigation/routes.ts"],
    // React Navigation's global route types are declared by extending an empty interface.
    rules: { "@typescript-eslint/no-empty-object-type": "off" },
  },
  {
    files: ["e2e/**"],
    // Playwright requires a destructuring pattern as a fixture's first parameter.
    rules: { "no-empty-pattern": "off" },
  },
]);
