import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Milepost",
  slug: "milepost-dev",
  scheme: "milepost",
  version: "dev",
  platforms: ["ios", "android", "web"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "../assets/icon.png",
  web: { output: "single" },
};

export default config;
