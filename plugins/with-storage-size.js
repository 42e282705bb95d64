const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage caps its Android database at 6 MB by default. A restore holds the old and the new
// data at once, and a backup may be 100 MB.
const DATABASE_SIZE_MB = 512;

module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
