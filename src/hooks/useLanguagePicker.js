import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../config/languages';
import { useDialog } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

export const useLanguagePicker = () => {
  const { t, i18n } = useTranslation();
  const { language } = useServices();
  const dialog = useDialog();

  const pickLanguage = async () => {
    const title = t('settings.language');
    const choice = await dialog.choose({ title, options: OPTIONS, selectedValue: i18n.language });
    if (choice) await language.change(choice).catch((error) => dialog.showError(error, title));
  };

  return { languageName: LANGUAGE_NAMES[i18n.language], pickLanguage };
};
