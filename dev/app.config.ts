import type { ExpoConfig } from "expo/config";

import { version } from "../package.json";

const config: ExpoConfig = {
  name: "Beşkutu (development)",
  slug: "beskutu",
  scheme: "beskutu",
  version,
  platforms: ["ios", "android", "web"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  experiments: { reactCompiler: true },
  web: { output: "single" },
};

export default config;
