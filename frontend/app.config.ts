import type { ExpoConfig } from "expo/config"

const config: ExpoConfig = {
  name: "Running Race Finder",
  slug: "running-race-finder",
  version: "1.0.0",
  scheme: "racefinder",
  backgroundColor: "#003366",
  web: { output: "single", bundler: "metro" },
  plugins: [
    ["expo-router", { asyncRoutes: { web: true, default: false } }],
  ],
}

export default config
