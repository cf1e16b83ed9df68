const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PROPERTY = 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY';

/** From Android 16, a tablet ignores an app's orientation unless it sets this property. */
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    const others = (application.property ?? []).filter(({ $ }) => $['android:name'] !== PROPERTY);
    application.property = [
      ...others,
      { $: { 'android:name': PROPERTY, 'android:value': 'true' } },
    ];
    return manifest;
  });
