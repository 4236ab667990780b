const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const toolingImports = { group: ["**/dev/**", "**/test/**"], message: "The app never imports tooling." };
const nativeAdapterImports = {
  group: ["**/platform/native/**"],
  message: "Only index.ts reaches the native adapters.",
};

function restrictImports(files, group) {
  const layerImports = { group, message: "Imports point one way: screens, features, protocols, platform." };
  const patterns = [toolingImports, nativeAdapterImports, layerImports];
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ["dist", "ios", "android", "**/.expo"] },
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    // TypeScript resolves imports and checks their names.
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}", "dev/**/*.{ts,tsx}", "App.tsx", "index.ts"],
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["src/**", "App.tsx"],
    rules: { "no-restricted-imports": ["error", { patterns: [toolingImports, nativeAdapterImports] }] },
  },
  restrictImports(["src/features/**"], ["**/screens/**"]),
  restrictImports(
    ["src/components/**", "src/shared/**"],
    ["**/screens/**", "**/features/**", "**/protocols/**"],
  ),
  restrictImports(
    ["src/protocols/**"],
    ["**/screens/**", "**/features/**", "**/components/**", "**/app/**", "**/i18n/**", "react*", "expo*"],
  ),
  restrictImports(["src/platform/**"], ["**/screens/**", "**/features/**", "**/protocols/**", "**/app/**"]),
  // A jest.mock factory cannot use imports.
  { files: ["test/**"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
