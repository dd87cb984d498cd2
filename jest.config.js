const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const ES_MODULE_PACKAGES =
  "firebase|@firebase|immer|react-redux|@reduxjs|@shopify/flash-list|yoga-layout";
const [packagePattern, ...otherPatterns] = transformIgnorePatterns;

const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/.cache", "<rootDir>/dist", "<rootDir>/dev/dist"],
};

const createNodeProject = (name) => ({
  ...shared,
  displayName: name,
  testEnvironment: "node",
  // Looking a global up through Jest's sandbox is slow, and the seeded runs do it constantly.
  sandboxInjectedGlobals: ["Math", "Object", "Array", "Map", "Set", "Symbol", "Number", "JSON"],
  testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
});

const createNativeProject = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/native/**/*.test.{js,jsx}"],
  setupFiles: ["<rootDir>/test/native/setup.js"],
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [
    packagePattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES}|`),
    ...otherPatterns,
  ],
});

module.exports = {
  // The first render of a native suite transforms the whole app.
  testTimeout: 120_000,
  projects: [
    createNodeProject("unit"),
    createNodeProject("cloud"),
    createNativeProject("ios"),
    createNativeProject("android"),
  ],
};
