module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/tests"],
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    // Node's builds: the phone's need a real XMLHttpRequest and ES modules.
    "^axios$": "<rootDir>/node_modules/axios/dist/node/axios.cjs",
    "^fflate$": "<rootDir>/node_modules/fflate/lib/browser.cjs",
  },
  // The first render compiles all of React Native.
  testTimeout: 120_000,
};
