import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

// The config loader cannot import TypeScript modules, so these repeat constants/colors.ts.
const LIGHT_CANVAS = "#EDE7DA";
const DARK_CANVAS = "#1A1611";
const ACCENT = "#A04E33";

const APPLICATION_ID = "app.beskutu";

const config: ExpoConfig = {
  name: "Beşkutu",
  slug: "beskutu",
  scheme: "beskutu",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  locales: { en: "./locales/en/native.json", tr: "./locales/tr/native.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    icon: { light: "./assets/images/icon.png", dark: "./assets/images/icon-dark.png" },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: LIGHT_CANVAS,
      foregroundImage: "./assets/images/adaptive-foreground.png",
      monochromeImage: "./assets/images/adaptive-monochrome.png",
    },
  },
  plugins: [
    "expo-router",
    ["expo-localization", { supportedLocales: ["en", "tr"] }],
    ["expo-notifications", { icon: "./assets/images/notification.png", color: ACCENT }],
    ["expo-audio", { enableBackgroundPlayback: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash.png",
        imageWidth: 200,
        backgroundColor: LIGHT_CANVAS,
        dark: { image: "./assets/images/splash-dark.png", backgroundColor: DARK_CANVAS },
      },
    ],
  ],
};

export default config;
