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
import common from './locales/en/common.json';
import equipment from './locales/en/equipment.json';
import field from './locales/en/field.json';
import invoices from './locales/en/invoices.json';
import orders from './locales/en/orders.json';
import owner from './locales/en/owner.json';
import route from './locales/en/route.json';
import { formatMagnitude } from './numbers';

const en = { ...common, ...orders, ...owner, ...invoices, ...field, ...route, ...equipment };

export const createI18n = () => {
  const i18n = createInstance();
  i18n.init({
    resources: { en: { translation: en } },
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // Interpolated values are isolated, not HTML-escaped: PDF templates escape their own input.
    interpolation: { escape: (value) => isolateText(value, isRtlLanguage(i18n.language)) },
  });
  i18n.services.formatter.add('number', (value, language) => formatMagnitude(value, language));
  return i18n;
};
