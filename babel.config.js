const { compilerOptions } = require("./jsconfig.json");

// The editor and the bundler read the same list of folder aliases.
const alias = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([name, [folder]]) => [
    name.replace("/*", ""),
    folder.replace("/*", ""),
  ]),
);

module.exports = {
  presets: ["babel-preset-expo"],
  plugins: [["module-resolver", { alias, cwd: __dirname }]],
};
