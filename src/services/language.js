import { DEFAULT_LANGUAGE, isRtlLanguage, LANGUAGE_NAMES } from '../config/languages';

const LANGUAGE_KEY = 'language';
const RELOADED_FOR_KEY = 'reloadedForLanguage';

/** The app's language, and the layout direction that goes with it. */
export const createLanguageSetting = ({ localization, storage, i18n }) => {
  const findPhoneLanguage = () =>
    localization.getPreferredLanguages().find((code) => code in LANGUAGE_NAMES) ?? DEFAULT_LANGUAGE;

  const applyLanguage = async (language, { canReload }) => {
    await i18n.changeLanguage(language);
    localization.setRtl(isRtlLanguage(language));
    if (localization.isRtl() === isRtlLanguage(language) || !canReload) return;

    // A new direction takes effect only after a reload. Writes complete in order, so awaiting this one
    // also saves every earlier edit.
    await storage.write(RELOADED_FOR_KEY, language);
    await localization.reloadApp();
  };

  return {
    restore: async () => {
      const language = (await storage.read(LANGUAGE_KEY)) ?? findPhoneLanguage();
      // If a reload did not change the direction, another would loop forever.
      await applyLanguage(language, { canReload: (await storage.read(RELOADED_FOR_KEY)) !== language });
    },

    change: async (language) => {
      await storage.write(LANGUAGE_KEY, language);
      await applyLanguage(language, { canReload: true });
    },
  };
};
