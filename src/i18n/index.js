// Hermes has no Intl.PluralRules. Without it, i18next picks wrong Russian and Arabic forms silently.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/az.js';
import '@formatjs/intl-pluralrules/locale-data/ckb.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ka.js';
import '@formatjs/intl-pluralrules/locale-data/ru.js';
import '@formatjs/intl-pluralrules/locale-data/tr.js';
import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE, isRtlLanguage } from '../config/languages';
import { isolateText } from './bidi';
import ar from './locales/ar.json';
import az from './locales/az.json';
import ckb from './locales/ckb.json';
import en from './locales/en.json';
import ka from './locales/ka.json';
import ru from './locales/ru.json';
import tr from './locales/tr.json';
import { formatMagnitude } from './numbers';

const resources = Object.fromEntries(
  Object.entries({ ar, az, ckb, en, ka, ru, tr }).map(([language, translation]) => [
    language,
    { translation },
  ]),
);

export const createI18n = () => {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // Interpolated values are isolated, not HTML-escaped: PDF templates escape their own input.
    interpolation: { escape: (value) => isolateText(value, isRtlLanguage(i18n.language)) },
  });
  i18n.services.formatter.add('number', (value, language) => formatMagnitude(value, language));
  return i18n;
};
