const transformIgnorePatterns = [
  "/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|change-case|@sindresorhus))",
  "/node_modules/react-native-(reanimated|worklets)/plugin/",
  "/node_modules/@react-native/babel-preset/",
];

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/src/screens/**/*.test.js"],
  // Metro follows this package's "react-native" field to its source, whose worklets Babel can find.
  moduleNameMapper: {
    "^react-native-gesture-handler/(ReanimatedSwipeable)$":
      "react-native-gesture-handler/src/components/$1",
  },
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
      testPathIgnorePatterns: ["/src/screens/"],
      transformIgnorePatterns,
    },
    onPhone("ios"),
    onPhone("android"),
  ],
};
