import { useTranslation } from 'react-i18next';
import { useDialog } from '../../../context/DialogContext';
import { useDevice } from '../../../context/ServicesContext';
import { useWorkspace } from '../../../context/WorkspaceContext';

/** Returns `(productId, isEnabled)`, which asks for the permission first and shows any failure. */
export const useReminderToggle = () => {
  const { t } = useTranslation();
  const { reminders } = useWorkspace();
  const { notifications } = useDevice();
  const dialog = useDialog();

  return async (productId, isEnabled) => {
    if (isEnabled && !(await notifications.requestPermission({ channelName: t('reminders.channel') }))) {
      dialog.offerSettings({
        icon: 'notifications-off-outline',
        title: t('reminders.permissionTitle'),
        message: t('reminders.permissionHint'),
      });
      return;
    }
    const error = await reminders.setEnabled(productId, isEnabled);
    if (error) dialog.showError(error, t('reminders.notScheduled'));
  };
};
