const nodeCode = ["server/**", "scripts/**", "e2e/**", "bench/**"];

module.exports = {
  root: true,
  ignorePatterns: ["android/", "ios/", "dist/", "out/"],
  extends: ["eslint:recommended"],
  env: { es2024: true },
  parserOptions: { ecmaVersion: "latest", sourceType: "module" },
  rules: { eqeqeq: ["error", "smart"], "prefer-const": "error" },
  overrides: [
    {
      files: ["*.js", "*.jsx"],
      excludedFiles: nodeCode,
      extends: ["@react-native"],
      rules: { "no-console": "error", "no-undef": "error" },
    },
    { files: nodeCode, env: { node: true } },
    { files: ["e2e/**", "bench/**"], env: { browser: true } },
    { files: ["test/**"], env: { jest: true, node: true } },
    { files: ["./*.js"], env: { node: true } },
  ],
};
