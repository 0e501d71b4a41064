const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager declares iOS background fetch, but only Android runs a background task. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const { modResults } = plistConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    if (!modResults.UIBackgroundModes?.length) delete modResults.UIBackgroundModes;
    return plistConfig;
  });
};
