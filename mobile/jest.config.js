const [packages, ...otherPatterns] = require("jest-expo/jest-preset").transformIgnorePatterns;

module.exports = {
  preset: "jest-expo",
  testMatch: ["**/__tests__/*.test.{ts,tsx}"],
  testTimeout: 120_000,
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  setupFiles: ["<rootDir>/jest.setup.js"],
  // p-limit and its queue come only as ES modules, so they join the packages that Expo has Jest compile.
  transformIgnorePatterns: [`${packages}(?!p-limit|yocto-queue)`, ...otherPatterns],
};
