import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import CardList from '../../../components/CardList';
import DocumentRow from '../../../components/documents/DocumentRow';
import EmptyState from '../../../components/EmptyState';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Text from '../../../components/Text';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { getDueReminders } from '../../../domain/reminders';
import { summarizeDueItemsByOutlet } from '../../../domain/schedule';
import { useDueItems } from '../../../hooks/owner/useDueItems';
import { useOutlets } from '../../../hooks/owner/useOutlets';
import { useReminders } from '../../../hooks/owner/useReminders';
import DebtPanel from './DebtPanel';
import LastPaymentCard from './LastPaymentCard';
import OutletRow from './OutletRow';
import { useApprovedDocuments } from './useApprovedDocuments';

const AccountScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { company, today, format, refresh } = useWorkspace();
  const outletsQuery = useOutlets();
  const dueItemsQuery = useDueItems();
  const remindersQuery = useReminders();
  const documentsQuery = useApprovedDocuments();
  const { updatedAt } = outletsQuery;
  const dueSummaries = summarizeDueItemsByOutlet(dueItemsQuery.data ?? [], today);
  const dueReminderCount = getDueReminders(remindersQuery.data ?? [], today, company).length;

  // When the outlets failed too, the freshness banner already covers the stored data.
  const renderFailure = (query, title) =>
    query.error &&
    (!query.data || !outletsQuery.error) && (
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        title={title}
        message={t('common.tryAgain')}
        onPress={query.reload}
      />
    );

  const renderHeader = (outlets) => (
    <>
      <DebtPanel outlets={outlets} dueItems={dueItemsQuery.data} />
      {renderFailure(dueItemsQuery, t('account.loadFailed.dueItems'))}
      <LastPaymentCard outlets={outlets} onPress={() => navigation.navigate('Payments')} />
      {dueReminderCount > 0 && (
        <Banner
          tone="primary"
          icon="repeat"
          message={t('account.reorderCount', { count: dueReminderCount })}
          onPress={() => navigation.navigate('Reminders')}
        />
      )}
      {renderFailure(remindersQuery, t('account.loadFailed.reminders'))}
    </>
  );

  const renderItem = (item, section) =>
    section.key === 'outlets' ? (
      <OutletRow
        outlet={item}
        dueSummary={dueSummaries.get(item.id)}
        onPress={() => navigation.navigate('Statement', { outletId: item.id, outletName: item.name })}
      />
    ) : (
      <DocumentRow document={item} onPress={() => navigation.navigate('Document', { documentId: item.id })} />
    );

  const renderFooter = () =>
    renderFailure(documentsQuery, t('account.loadFailed.documents')) ||
    (documentsQuery.data?.length === 0 ? (
      <Text variant="caption" color="secondary" isCentered>
        {t('account.noDocuments')}
      </Text>
    ) : null);

  const renderAccount = (outlets) =>
    outlets.length === 0 ? (
      <ScrollContent onRefresh={refresh}>
        <EmptyState icon="storefront-outline" title={t('account.empty')} message={t('account.emptyHint')} />
      </ScrollContent>
    ) : (
      <CardList
        hasColumns
        header={renderHeader(outlets)}
        sections={[
          {
            key: 'outlets',
            title: t('account.outlets'),
            detail: format.number(outlets.length),
            items: outlets,
          },
          {
            key: 'documents',
            title: t('account.documents'),
            detail: t('account.documentsPeriod'),
            items: documentsQuery.data ?? [],
          },
        ]}
        renderItem={renderItem}
        footer={renderFooter()}
        onRefresh={refresh}
      />
    );

  return (
    <Screen
      isTab
      title={t('tabs.account')}
      subtitle={format.join(
        company.name,
        updatedAt && t('account.updated', { time: format.timestamp(updatedAt) }),
      )}
    >
      <QueryView query={{ ...outletsQuery, reload: refresh }}>{renderAccount}</QueryView>
    </Screen>
  );
};

export default AccountScreen;
