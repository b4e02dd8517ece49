const phonePart = (name) => `<rootDir>/test/support/phone/${name}.js`;

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/src", "<rootDir>/test"],
  testMatch: ["<rootDir>/test/**/*.test.{js,jsx}"],
  // The first test of a file that renders the app also compiles it.
  testTimeout: 60_000,
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
  moduleNameMapper: {
    // axios's phone build needs XMLHttpRequest; its Node build makes real calls.
    "^axios$": "<rootDir>/node_modules/axios/dist/node/axios.cjs",
    "^expo-crypto$": phonePart("crypto"),
    "^expo-localization$": phonePart("localization"),
    "^expo-sqlite$": phonePart("sqlite"),
    "^react-native-keychain$": phonePart("keychain"),
    "^@react-native-async-storage/async-storage$": phonePart("async-storage"),
    "^@react-native-community/netinfo$": phonePart("netinfo"),
  },
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [
    "/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|lucide-react-native|immer|react-redux|@reduxjs))",
    "/node_modules/@react-native/babel-preset/",
  ],
};
