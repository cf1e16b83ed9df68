const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const STORAGE_MB = '512';

/** AsyncStorage holds 6 MB on Android by default, which about a hundred full projects would fill. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(gradle.modResults, 'AsyncStorage_db_size_in_MB', STORAGE_MB);
    return gradle;
  });
