const transformIgnorePatterns = [
  "/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|change-case|@sindresorhus))",
  "/node_modules/react-native-(reanimated|worklets)/plugin/",
  "/node_modules/@react-native/babel-preset/",
];

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/src/(screens|device)/**/*.test.js"],
  setupFiles: ["<rootDir>/test/setup-phone.js"],
  transformIgnorePatterns,
});

module.exports = {
  // The first screen test on a cold cache transforms all of React Native.
  testTimeout: 180000,
  projects: [
    {
      displayName: "node",
      testMatch: ["<rootDir>/(src|plugins)/**/*.test.js"],
      testPathIgnorePatterns: ["/src/(screens|device)/"],
      transformIgnorePatterns,
    },
    onPhone("ios"),
    onPhone("android"),
  ],
};
