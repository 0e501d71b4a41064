const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's AsyncStorage holds 6 MB by default, less than a large agency's offline copy. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradleConfig;
  });
};
