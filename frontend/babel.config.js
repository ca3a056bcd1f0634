module.exports = (api) => {
  // The tests replace the animation libraries, so their worklets need no compiling.
  const worklets = !api.env("test")
  return {
    presets: [["babel-preset-expo", { worklets, reanimated: worklets }]],
    env: {
      // Bundles only the Paper components that are used.
      production: { plugins: ["react-native-paper/babel"] },
      // Metro handles import() in the app; jest cannot.
      test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
    },
  }
}
