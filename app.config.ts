import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest, withEntitlementsPlist } from "expo/config-plugins";

import turkishText from "./locales/tr/native.json";
import { version } from "./package.json";

// The config loader cannot import TypeScript modules, so these repeat constants/colors.ts.
const LIGHT_CANVAS = "#EDE7DA";
const DARK_CANVAS = "#1A1611";
const ACCENT = "#A04E33";

const APPLICATION_ID = "app.beskutu";

/** Permissions that the template or a library declares, and that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.VIBRATE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // Push messages and install attribution, from the dependencies of expo-notifications.
  "android.permission.WAKE_LOCK",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // Launcher badges, from the same.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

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
    buildNumber: "1",
    supportsTablet: true,
    icon: { light: "./assets/images/icon.png", dark: "./assets/images/icon-dark.png" },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      backgroundColor: LIGHT_CANVAS,
      foregroundImage: "./assets/images/adaptive-foreground.png",
      monochromeImage: "./assets/images/adaptive-monochrome.png",
    },
  },
  experiments: { reactCompiler: true },
  plugins: [
    "expo-router",
    ["expo-localization", { supportedLocales: ["en", "tr"] }],
    ["expo-notifications", { icon: "./assets/images/notification.png", color: ACCENT }],
    [
      "expo-audio",
      {
        enableBackgroundPlayback: false,
        microphonePermission: turkishText.ios.NSMicrophoneUsageDescription,
      },
    ],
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

/** expo-notifications adds this entitlement, which a local reminder does not need. */
function withoutPushEntitlement(baseConfig: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(baseConfig, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
}

/** A new text or display size would recreate the activity, and expo-speech does not survive that. */
function withSizeChangeHandling(baseConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(baseConfig, (mod) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const changes = attributes["android:configChanges"]?.split("|") ?? [];
    attributes["android:configChanges"] = [...new Set([...changes, "fontScale", "density"])].join(
      "|"
    );
    return mod;
  });
}

export default withSizeChangeHandling(withoutPushEntitlement(config));
