import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../context/DialogContext';
import { useDevice } from '../../context/ServicesContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useQuery } from '../useQuery';

/** A query whose `data` is the owner's reorder reminders. */
export const useReminders = () =>
  useQuery(['reminders'], async (api) => (await api.getAllPages('/reminders')).items);

/** Reschedules the notifications after each refresh and language change, while its component is mounted. */
export const useReminderScheduling = () => {
  const { t } = useTranslation();
  const { reminders, format } = useWorkspace();
  const { data } = useReminders();

  useEffect(() => {
    if (!data) return;
    reminders.reschedule(
      data.map(({ productId, nextDate, name }) => ({
        productId,
        nextDate,
        title: t('reminders.notificationTitle'),
        body: t('reminders.notificationBody', { name: format.productName(name) }),
      })),
    );
  }, [data, reminders, format, t]);
};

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
