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

const UNAVAILABLE_ON_PHONE = "Browsers have this, but Hermes and React Native do not.";
const UNAVAILABLE_GLOBALS = [
  "crypto",
  "document",
  "indexedDB",
  "Iterator",
  "localStorage",
  "location",
  "Temporal",
];
const UNAVAILABLE_STATIC_MEMBERS = {
  Array: ["fromAsync"],
  Intl: [
    "DisplayNames",
    "DurationFormat",
    "ListFormat",
    "Locale",
    "PluralRules",
    "RelativeTimeFormat",
    "Segmenter",
  ],
  Map: ["groupBy"],
  Object: ["groupBy"],
  RegExp: ["escape"],
  StyleSheet: ["absoluteFillObject"],
};
const UNAVAILABLE_METHODS = ["getOrInsert", "throwIfAborted", "toBase64", "toHex", "toSorted"];
const UNAVAILABLE_SYNTAX = [
  // Iterator helpers, such as map.values().filter(…). Object.values(…) has an argument and returns an array.
  "MemberExpression[property.name!='next'] > CallExpression.object[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]",
  "MemberExpression > CallExpression.object[callee.property.name='matchAll']",
  "MemberExpression[object.name='signal'][property.name='reason']",
  "NewExpression[callee.name='TextDecoder'][arguments.length>0][arguments.0.value!='utf-8']",
  "Literal[regex.flags=/v/]",
];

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
      "no-restricted-imports": [
        "error",
        { name: "date-fns", message: "Import date-fns/<function>. Metro would load the whole library." },
      ],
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
    // The preview and Jest run on V8, so neither notices these.
    files: ["index.ts", "src/**"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...UNAVAILABLE_GLOBALS.map((name) => ({ name, message: UNAVAILABLE_ON_PHONE })),
      ],
      "no-restricted-properties": [
        "error",
        ...Object.entries(UNAVAILABLE_STATIC_MEMBERS).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: UNAVAILABLE_ON_PHONE })),
        ),
        ...UNAVAILABLE_METHODS.map((property) => ({ property, message: UNAVAILABLE_ON_PHONE })),
      ],
      "no-restricted-syntax": [
        "error",
        ...UNAVAILABLE_SYNTAX.map((selector) => ({ selector, message: UNAVAILABLE_ON_PHONE })),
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
