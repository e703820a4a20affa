const { getDefaultConfig } = require('expo/metro-config');

/** Metro's settings for either entry point. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  // In a browser, expo-sqlite is a WebAssembly file.
  config.resolver.assetExts.push('wasm');
  // A module runs when it is first used, so start-up pays only for the first screen.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
