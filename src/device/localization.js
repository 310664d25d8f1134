import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

export const localization = {
  getPreferredLanguages: () => getLocales().map((locale) => locale.languageCode),
  /** The direction of the running app. `setRtl` changes that of the next launch. */
  isRtl: () => I18nManager.isRTL,
  setRtl: (isRtl) => {
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
  },
  reloadApp: () => reloadAppAsync('layout direction changed'),
};
