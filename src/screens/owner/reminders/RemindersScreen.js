import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { getDueReminders, getNotificationTime } from '../../../domain/reminders';
import { useReminders } from '../../../hooks/owner/useReminders';
import { useStore } from '../../../hooks/useStore';
import { sortBy } from '../../../utils/collections';
import ReminderRow from './ReminderRow';
import ReorderButton from './ReorderButton';
import { useReminderToggle } from './useReminderToggle';

const getProductId = (reminder) => reminder.productId;

const RemindersScreen = () => {
  const { t } = useTranslation();
  const { company, today, format, refresh, reminders } = useWorkspace();
  const query = useReminders();
  const { triggers, error } = useStore(reminders.store);
  const handleToggle = useReminderToggle();
  const items = sortBy(query.data ?? [], (reminder) => reminder.nextDate);

  const header = (
    <>
      {error && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('reminders.notScheduled')}
          message={t('common.tryAgain')}
          onPress={() => reminders.reschedule()}
        />
      )}
      <Text variant="caption" color="secondary">
        {t('reminders.switchHint', { time: format.time(getNotificationTime(today, company)) })}
      </Text>
    </>
  );

  const renderReminder = (reminder) => (
    <ReminderRow
      key={reminder.productId}
      reminder={reminder}
      isEnabled={reminder.productId in triggers}
      onToggle={handleToggle}
    />
  );

  return (
    <Screen
      isTab
      title={t('tabs.reminders')}
      subtitle={t('reminders.subtitle')}
      footer={items.length > 0 && <ReorderButton dueReminders={getDueReminders(items, today, company)} />}
    >
      <QueryView query={{ ...query, reload: refresh }}>
        {() => (
          <CardList
            hasColumns
            header={items.length > 0 ? header : null}
            sections={[{ key: 'reminders', items }]}
            getKey={getProductId}
            renderItem={renderReminder}
            empty={
              <EmptyState
                icon="notifications-outline"
                title={t('reminders.empty')}
                message={t('reminders.emptyHint')}
              />
            }
            onRefresh={refresh}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default RemindersScreen;
