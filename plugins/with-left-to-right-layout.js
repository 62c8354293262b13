const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Stops Android from mirroring the app, whose text is English, on a phone that is set to a right-to-left language. */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$['android:supportsRtl'] = 'false';
    return modConfig;
  });
};
