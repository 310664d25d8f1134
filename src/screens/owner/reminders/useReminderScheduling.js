import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { useReminders } from '../../../hooks/owner/useReminders';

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
