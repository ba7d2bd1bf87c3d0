const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// In a right-to-left language Android mirrors rows but not pictures. On a green, left stays left.
/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] =
      'false';
    return mod;
  });
