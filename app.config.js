const BRAND_BLUE = '#2563EB';

const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

module.exports = {
  name: 'Karvan',
  slug: 'karvan',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.karvan', supportsTablet: true },
  android: {
    package: 'app.karvan',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_BLUE },
  },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  plugins: [
    './plugins/withStorageSize',
    '@react-native-community/datetimepicker',
    'expo-localization',
    ['expo-image-picker', { photosPermission: false, microphonePermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_BLUE }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 112, backgroundColor: '#FFFFFF' }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
  ],
};
