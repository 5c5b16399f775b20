module.exports = {
  preset: "jest-expo",
  testMatch: ["**/__tests__/*.test.{ts,tsx}"],
  testTimeout: 120_000,
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  setupFiles: ["<rootDir>/jest.setup.js"],
};
