const { withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const WRITE_STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = 28;

// expo-image-picker needs this permission to open the camera, but only up to Android 9.
const withLegacyStorageOnly = (appConfig) =>
  withAndroidManifest(appConfig, (config) => {
    const { manifest } = config.modResults;
    const attributes = {
      'android:name': WRITE_STORAGE_PERMISSION,
      'android:maxSdkVersion': String(ANDROID_9_API_LEVEL),
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== WRITE_STORAGE_PERMISSION),
      { $: attributes },
    ];
    return config;
  });

// expo-notifications always adds the push entitlement. Local notifications do not need it.
const withoutPushEntitlement = (appConfig) =>
  withEntitlementsPlist(appConfig, (config) => {
    delete config.modResults['aps-environment'];
    return config;
  });

module.exports = (appConfig) => withoutPushEntitlement(withLegacyStorageOnly(appConfig));
