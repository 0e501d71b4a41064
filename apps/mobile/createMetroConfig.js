const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration of each Expo project that bundles the app. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // With `inlineRequires`, a module is evaluated when one of its exports is first used, not at start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
