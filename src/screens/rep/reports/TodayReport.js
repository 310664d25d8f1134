import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import CardList from '../../../components/CardList';
import FittedText from '../../../components/FittedText';
import ListRow from '../../../components/ListRow';
import QueryView from '../../../components/QueryView';
import RowGroup from '../../../components/RowGroup';
import Text from '../../../components/Text';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { useSnapshotQuery } from '../../../hooks/rep/useSnapshot';
import ReceiptRow from '../payments/ReceiptRow';
import { useTodaySummary } from './useTodaySummary';

const TodayReport = () => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const snapshotQuery = useSnapshotQuery();
  const { date, visitCount, orders, returns, cash, payments } = useTodaySummary();

  const renderDocumentRow = (title, icon, iconTone, { count, total }) => (
    <ListRow
      icon={icon}
      iconTone={iconTone}
      title={title}
      subtitle={t('reports.approvedCount', { count })}
      value={format.amount(total)}
    />
  );

  const header = (
    <>
      <Card accessible variant="panel">
        <Text color="onPanelMuted">{t('reports.cashToHandIn')}</Text>
        <FittedText variant="hero" color="onPanel">
          {format.amount(cash.total)}
        </FittedText>
        <Text color="onPanelMuted">
          {format.join(format.weekdayDate(date), t('reports.receiptCount', { count: cash.count }))}
        </Text>
      </Card>
      <RowGroup>
        <ListRow
          icon="location-outline"
          iconTone="neutral"
          title={t('reports.closedVisits')}
          value={format.number(visitCount)}
        />
        {renderDocumentRow(t('reports.orders'), 'cart-outline', 'primary', orders)}
        {renderDocumentRow(t('reports.returns'), 'arrow-undo-outline', 'warning', returns)}
      </RowGroup>
    </>
  );

  const renderPayment = (payment) => (
    <ReceiptRow title={payment.outletName || t('route.formerCustomer')} payment={payment} />
  );

  return (
    <QueryView query={snapshotQuery}>
      {() => (
        <CardList
          hasColumns
          header={header}
          sections={[{ key: 'receipts', title: t('reports.receipts'), items: payments }]}
          renderItem={renderPayment}
          onRefresh={snapshotQuery.reload}
          empty={<Banner icon="cash-outline" message={t('reports.noReceipts')} />}
        />
      )}
    </QueryView>
  );
};

export default TodayReport;
