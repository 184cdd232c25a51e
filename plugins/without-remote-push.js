const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

/**
 * The app raises only local notifications, so it must not register with Google's or Apple's push service.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutRemotePush(config) {
  const androidConfig = withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return manifestConfig;
  });
  return withEntitlementsPlist(androidConfig, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
