import { useTranslation } from 'react-i18next';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useWorkspace } from '../../context/WorkspaceContext';
import { sumAmounts } from '../../domain/money';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { buildMonthSections } from '../ledger/buildMonthSections';
import { describeEntry } from '../ledger/describeLedger';

const PaymentsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const query = usePagedQuery(['paymentRecord'], '/ledger', { type: 'payment' });

  const buildSections = (page) =>
    buildMonthSections(page.items, format).map((section, index, sections) => {
      // The oldest loaded month may continue on the next page, so its total is not known yet.
      const isComplete = !page.nextCursor || index < sections.length - 1;
      const total = format.amount(sumAmounts(section.items, (payment) => payment.amount));
      return { ...section, detail: isComplete ? total : '' };
    });

  const renderPayment = (payment) => (
    <ListRow
      icon={payment.isCash ? 'cash-outline' : 'arrow-down'}
      iconTone="success"
      title={payment.outletName}
      {...describeEntry(payment, { t, format })}
      value={format.amount(payment.amount)}
      valueColor="success"
      onPress={() =>
        navigation.navigate('Statement', { outletId: payment.outletId, outletName: payment.outletName })
      }
    />
  );

  return (
    <Screen title={t('paymentRecord.title')} subtitle={t('invoices.allOutlets')}>
      <QueryView query={query}>
        {(page) => (
          <CardList
            hasColumns
            sections={buildSections(page)}
            renderItem={renderPayment}
            empty={
              <EmptyState
                icon="cash-outline"
                title={t('paymentRecord.empty')}
                message={t('paymentRecord.emptyHint')}
              />
            }
            paging={query}
            onRefresh={query.reload}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default PaymentsScreen;
