import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import { useDialog } from '../../../context/DialogContext';
import { useDevice } from '../../../context/ServicesContext';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { isSyncedOn } from '../../../domain/outboxItems';
import { useOutboxItems } from '../../../hooks/rep/useFieldWork';
import { useSnapshot } from '../../../hooks/rep/useSnapshot';
import { useIsOnline } from '../../../hooks/useIsOnline';
import OutboxRow from './OutboxRow';

const OutboxScreen = () => {
  const { t } = useTranslation();
  const { company, today, format, refresh, forceSync } = useWorkspace();
  const { haptics } = useDevice();
  const dialog = useDialog();
  const isOnline = useIsOnline();
  const syncedAt = useSnapshot((state) => state.syncedAt);
  const items = useOutboxItems();

  const pendingItems = items.filter((item) => item.syncState === 'pending');
  const itemsBySection = {
    failed: items.filter((item) => item.syncState === 'failed'),
    pending: pendingItems,
    synced: items.filter((item) => isSyncedOn(item, today, company)).reverse(),
  };
  const sections = Object.entries(itemsBySection).map(([key, sectionItems]) => ({
    key,
    items: sectionItems,
    title: t(`outbox.section.${key}`),
    detail: format.number(sectionItems.length),
    isDanger: key === 'failed',
  }));

  const renderBanner = () => {
    if (!isOnline) return <Banner icon="cloud-offline-outline" message={t('outbox.offline')} />;
    const isRetrying = pendingItems.some((item) => item.error);
    return isRetrying ? <Banner tone="warning" icon="time-outline" message={t('outbox.retrying')} /> : null;
  };

  const handleSync = async () => {
    const error = await forceSync();
    if (error) dialog.showError(error, t('settings.syncFailed'));
    else haptics.playSuccess();
  };

  return (
    <Screen
      title={t('outbox.title')}
      subtitle={
        syncedAt ? t('outbox.lastSynced', { time: format.timestamp(syncedAt) }) : t('outbox.neverSynced')
      }
      footer={<Button icon="sync-outline" label={t('outbox.syncNow')} onPress={handleSync} />}
    >
      <CardList
        sections={sections}
        renderItem={(item) => <OutboxRow item={item} />}
        header={renderBanner()}
        empty={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title={t('outbox.empty')}
            message={t('outbox.emptyHint')}
          />
        }
        onRefresh={refresh}
      />
    </Screen>
  );
};

export default OutboxScreen;
