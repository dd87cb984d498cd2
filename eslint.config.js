const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// Each layer may import only from itself and the layers after it.
const LAYERS = [
  ["screens"],
  ["components"],
  ["hooks", "context"],
  ["services"],
  ["slices"],
  ["engine"],
  ["types"],
].map((directories) => directories.map((directory) => `./${directory}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/functions/lib/", "**/.expo/", ".cache/", "test-results/"] },
  expoConfig,
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    ignores: ["dev/**", "test/**", "*.config.js"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [{ target: ".", from: ["./dev", "./test"] }, ...layerZones] },
      ],
    },
  },
  {
    files: ["engine/**", "slices/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^@?(react|expo|firebase)([-/]|$)" }] },
      ],
    },
  },
  {
    files: ["test/**", "**/*.config.js"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
