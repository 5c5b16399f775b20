import expo from "eslint-config-expo/flat.js";
import { defineConfig } from "eslint/config";

const TESTS = ["**/__tests__/**", "e2e/**"];

/** Imports point inward: a layer may not import from those listed. */
function inward(files, ...outer) {
  const patterns = [
    { group: [...outer, "**/local/**"], message: "Imports point inward; see docs/architecture.md." },
  ];
  return { files: [files], ignores: TESTS, rules: { "no-restricted-imports": ["error", { patterns }] } };
}
const folders = (...names) => names.map((name) => `**/${name}/**`);

export default defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "test-results/", ".data/"] },
  expo,
  {
    rules: {
      // TypeScript checks imports, and knows the packages' export maps.
      "import/no-unresolved": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", varsIgnorePattern: "^_" }],
    },
  },
  {
    files: ["{core,server,mobile,bench}/**/*.{ts,tsx}"],
    ignores: TESTS,
    settings: { "import/resolver": { typescript: { project: `${import.meta.dirname}/mobile` } } },
    rules: { "import/no-cycle": ["error", { ignoreExternal: true }] },
  },
  {
    files: ["mobile/{src,local}/**"],
    ignores: [...TESTS, "mobile/src/screens/AppRoot.tsx"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          basePath: import.meta.dirname,
          zones: [
            {
              target: "mobile",
              from: "mobile/src/infrastructure/device.ts",
              message:
                "Local mode replaces this file with one that uses the app's hooks, which closes a circle.",
            },
          ],
        },
      ],
    },
  },
  // The rule against circles overlooks imports of types, and those are what a benchmark would want from its runner.
  inward("bench/**", "./main.ts"),
  inward("core/src/**", "node:*", "react*", "expo*", "@destinos/*", "../../*"),
  inward(
    "server/src/domain/**",
    ...folders("db", "sources", "application", "infrastructure", "http", "cli", "testing"),
  ),
  inward("server/src/{db,sources}/**", ...folders("application", "infrastructure", "http", "cli", "testing")),
  inward("server/src/application/**", ...folders("infrastructure", "http", "cli", "testing")),
  inward("server/src/infrastructure/**", ...folders("http", "cli", "testing")),
  inward("server/src/http/**", ...folders("cli", "testing")),
  inward(
    "mobile/src/application/**",
    "react",
    "react-native*",
    "expo*",
    ...folders("infrastructure", "hooks", "components", "screens"),
  ),
  inward("mobile/src/infrastructure/**", ...folders("hooks", "components", "screens")),
  inward("mobile/src/hooks/**", ...folders("components", "screens")),
  inward("mobile/src/screens/**"),
  inward("mobile/src/components/**", ...folders("infrastructure", "screens")),
]);
