const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** In Arabic or Hebrew, Android would mirror the keys and steps, but not the touches on them. */
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifest;
  });
