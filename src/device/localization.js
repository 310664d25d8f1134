import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

// Some phones report Sorani as `ku` with the Arabic script or an Iraqi or Iranian region.
const getLanguage = ({ languageTag, languageCode }) =>
  /^ku-(Arab|IQ|IR)\b/.test(languageTag) ? 'ckb' : languageCode;

export const localization = {
  getPreferredLanguages: () => getLocales().map(getLanguage),
  /** The direction of the running app. `setRtl` changes that of the next launch. */
  isRtl: () => I18nManager.isRTL,
  setRtl: (isRtl) => {
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
  },
  reloadApp: () => reloadAppAsync('layout direction changed'),
};
