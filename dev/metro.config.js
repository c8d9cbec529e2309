const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Fast Refresh must see the app's source, which is outside this Expo root.
config.watchFolders = [path.resolve(__dirname, "..")];
// expo-sqlite runs on WebAssembly in the browser preview.
config.resolver.assetExts.push("wasm");

module.exports = config;
