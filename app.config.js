const BRAND_BLUE = '#2563EB';

const LANGUAGES = ['az', 'en', 'tr', 'ru', 'ka', 'ar', 'ckb'];

// Android words its own permission prompts.
const getPrompts = (language) => {
  const { permissions } = require(`./src/i18n/locales/${language}.json`);
  return {
    NSCameraUsageDescription: permissions?.camera,
    NSLocationWhenInUseUsageDescription: permissions?.location,
  };
};

const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

module.exports = {
  name: 'Karvan',
  slug: 'karvan',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  // The screens keep clear of the top and bottom insets only. An iPad still rotates.
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.karvan', supportsTablet: true, userInterfaceStyle: 'light' },
  android: {
    package: 'app.karvan',
    allowBackup: false,
    // Expo's template and the libraries' own dependencies declare these. The app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_BLUE },
  },
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, { ios: getPrompts(language) }])),
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  plugins: [
    // Plugins apply in reverse order, and this one corrects the results of the others.
    './plugins/withMinimalPermissions',
    './plugins/withStorageSize',
    '@react-native-community/datetimepicker',
    'expo-localization',
    [
      'expo-image-picker',
      {
        cameraPermission: getPrompts('en').NSCameraUsageDescription,
        photosPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: getPrompts('en').NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_BLUE }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 112, backgroundColor: '#FFFFFF' }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
  ],
};
