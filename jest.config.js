const { availableParallelism } = require("node:os");

function createProject(displayName, operatingSystem, directories) {
  return {
    displayName,
    preset: `jest-expo/${operatingSystem}`,
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts?(x)`),
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup.js"],
    setupFilesAfterEnv: ["<rootDir>/test/support/jestSetup.ts"],
  };
}

const appDirectories = ["acceptance", "app", "components", "platform", "screens"];

module.exports = {
  testTimeout: 60_000,
  maxWorkers: Math.max(2, availableParallelism() - 1),
  // Jest keeps over 100 MB of each finished React Native test file, so a worker is replaced before it fills up.
  workerIdleMemoryLimit: "1GB",
  projects: [
    createProject("ios", "ios", appDirectories),
    createProject("android", "android", appDirectories),
    createProject("integration", "ios", ["integration/app"]),
  ],
};
