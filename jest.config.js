// These run as ES modules, which React Native cannot, so the app has its own mobile/jest.config.js.
const onNode = (name) => ({
  displayName: name,
  rootDir: name,
  testMatch: ["**/__tests__/*.test.ts"],
  extensionsToTreatAsEsm: [".ts"],
  transform: {
    "\\.ts$": ["@swc/jest", { jsc: { target: "es2022", transform: { useDefineForClassFields: false } } }],
  },
  setupFiles: ["<rootDir>/../scripts/seedProperties.js"],
});

export default {
  testTimeout: 120_000,
  maxWorkers: "50%",
  projects: [onNode("core"), { ...onNode("server"), globalSetup: "<rootDir>/testing/prepareDatabase.js" }],
};
