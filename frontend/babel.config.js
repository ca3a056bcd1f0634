module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Bundles only the Paper components that are used.
    production: { plugins: ["react-native-paper/babel"] },
  },
}
