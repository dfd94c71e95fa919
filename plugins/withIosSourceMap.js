const { withXcodeProject } = require('expo/config-plugins');

/** With a source map, Hermes leaves 1 MB of debug information out of the bundle, as on Android. */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(DERIVED_FILE_DIR)/main.jsbundle.map"',
      'Release',
    );
    return modConfig;
  });
};
