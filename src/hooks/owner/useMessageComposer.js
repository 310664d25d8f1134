import { useTranslation } from 'react-i18next';
import { useDialog } from '../../context/DialogContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { buildSmsUrl, buildWhatsAppUrl } from '../../domain/links';
import { useLinkOpener } from '../useLinkOpener';

/** Returns `({ name, phone }, text?)`, which asks for SMS or WhatsApp and opens it with `text` filled in. */
export const useMessageComposer = () => {
  const { t } = useTranslation();
  const { company } = useWorkspace();
  const dialog = useDialog();
  const openLink = useLinkOpener();

  return async ({ name, phone }, text) => {
    const url = await dialog.choose({
      title: t('representative.chooseApp', { name }),
      options: [
        { value: buildSmsUrl(phone, text), label: t('representative.sms'), icon: 'chatbubble-outline' },
        {
          value: buildWhatsAppUrl(phone, text, company),
          label: t('representative.whatsApp'),
          icon: 'logo-whatsapp',
        },
      ],
    });
    if (url) await openLink(url);
  };
};
