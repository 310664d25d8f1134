const { withGradleProperties } = require('expo/config-plugins');

// Android's default is 6 MB. A refresh briefly holds two copies of a catalog that can pass 5 MB.
const STORAGE_SIZE_MB = 200;
const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

module.exports = (appConfig) =>
  withGradleProperties(appConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter((item) => item.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(STORAGE_SIZE_MB) },
    ];
    return config;
  });
