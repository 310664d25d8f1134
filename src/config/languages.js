/** Each name is in its own language, so that a user can find it from any other. */
export const LANGUAGE_NAMES = {
  az: 'Azərbaycanca',
  en: 'English',
  tr: 'Türkçe',
  ru: 'Русский',
  ka: 'ქართული',
  ar: 'العربية',
  ckb: 'کوردی',
};

export const DEFAULT_LANGUAGE = 'en';

export const isRtlLanguage = (language) => language === 'ar' || language === 'ckb';
