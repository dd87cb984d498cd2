module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Bundles only the Paper components that the app imports.
    production: { plugins: ["react-native-paper/babel"] },
    // Jest runs CommonJS, where `import()` is unavailable.
    test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
  },
};
