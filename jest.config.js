const sharedConfig = {
  testMatch: ["**/*.test.ts", "**/*.test.tsx"],
  testPathIgnorePatterns: ["/node_modules/", "<rootDir>/server/"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  transformIgnorePatterns: [
    "/node_modules/(?!(.*react-native.*|expo.*|@expo.*|@legendapp|standard-navigation)/)",
  ],
};

module.exports = {
  // The first test of a file pays for transforming the app.
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // The tests run the output of React Compiler, as the app does.
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
      ],
    },
  })),
};
