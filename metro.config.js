const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The preview's SQLite is a WebAssembly build.
config.resolver.assetExts.push("wasm");

// Expo's import transform adds a getter for each export, 0.18 MB of bytecode in
// all. Babel's, which React Native uses by default, does not.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false },
});

module.exports = config;
