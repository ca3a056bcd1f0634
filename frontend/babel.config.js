module.exports = (api) => {
  api.cache(true)
  return {
    presets: ["babel-preset-expo"],
    env: {
      // Bundles only the Paper components that are used.
      production: { plugins: ["react-native-paper/babel"] },
      // Metro handles import() in the app; jest cannot.
      test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
    },
  }
}
