const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android caps AsyncStorage at 6 MB by default, which a family fills in about two years. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      '512',
    );
    return modConfig;
  });
};
