const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

// Android's WebView and the Firebase library inside expo-notifications contact Google unless told not to.
const ANDROID_OPT_OUTS = {
  'android.webkit.WebView.EnableSafeBrowsing': 'false',
  'android.webkit.WebView.MetricsOptOut': 'true',
  firebase_messaging_auto_init_enabled: 'false',
};

/** Turns off the services of Apple and Google that libraries enable. List it before expo-notifications in app.json. */
module.exports = function withNoVendorServices(config) {
  // Local notifications need no push entitlement, and a free Apple account cannot sign an app that has one.
  const configWithEntitlements = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

  return withAndroidManifest(configWithEntitlements, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const [name, value] of Object.entries(ANDROID_OPT_OUTS)) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    }
    return modConfig;
  });
};
