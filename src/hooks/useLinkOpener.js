import { useTranslation } from 'react-i18next';
import { useDialog } from '../context/DialogContext';
import { useDevice } from '../context/ServicesContext';

const LINK_KINDS_BY_SCHEME = { tel: 'call', sms: 'sms' };

/** Returns `openLink(url)`, which never rejects: a phone with no app for `url` gets a dialog. */
export const useLinkOpener = () => {
  const { t } = useTranslation();
  const { links } = useDevice();
  const dialog = useDialog();

  return async (url) => {
    try {
      await links.openUrl(url);
    } catch {
      const kind = LINK_KINDS_BY_SCHEME[url.split(':')[0]] ?? 'other';
      await dialog.inform({
        icon: 'alert-circle-outline',
        tone: 'warning',
        title: t(`links.failed.${kind}`),
        message: t(`links.failedHint.${kind}`),
      });
    }
  };
};
