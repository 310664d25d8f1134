import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import CardList from '../../components/CardList';
import FittedText from '../../components/FittedText';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useWorkspace } from '../../context/WorkspaceContext';
import { sumAmounts } from '../../domain/money';
import { useQuery } from '../../hooks/useQuery';
import { sortBy } from '../../utils/collections';

const AccountScreen = () => {
  const { t } = useTranslation();
  const { company, format } = useWorkspace();
  const query = useQuery(['outlets'], async (api) => (await api.getAllPages('/outlets')).items);
  const updated = query.updatedAt && t('account.updated', { time: format.timestamp(query.updatedAt) });

  const renderSummary = (outlets) => {
    const totalDebt = sumAmounts(outlets, (outlet) => outlet.balance);
    const paidOutlets = outlets.filter((outlet) => outlet.lastPayment);
    const lastPaidOutlet = sortBy(paidOutlets, (outlet) => outlet.lastPayment.date).at(-1);

    return (
      <>
        <Card variant="panel">
          <Text color="onPanelMuted">
            {totalDebt < 0 ? t('account.totalCredit') : t('account.totalDebt')}
          </Text>
          <FittedText variant="hero" color="onPanel">
            {format.amount(Math.abs(totalDebt))}
          </FittedText>
        </Card>
        {lastPaidOutlet && (
          <RowGroup>
            <ListRow
              icon="arrow-down"
              iconTone="success"
              title={t('account.lastPayment')}
              subtitle={format.join(format.date(lastPaidOutlet.lastPayment.date), lastPaidOutlet.name)}
              value={format.amount(lastPaidOutlet.lastPayment.amount)}
              valueColor="success"
            />
          </RowGroup>
        )}
      </>
    );
  };

  return (
    <Screen isTab title={t('tabs.account')} subtitle={format.join(company.name, updated)}>
      <QueryView query={query}>
        {(outlets) => (
          <CardList
            header={renderSummary(outlets)}
            sections={[
              {
                key: 'outlets',
                title: t('account.outlets'),
                detail: format.number(outlets.length),
                items: outlets,
              },
            ]}
            renderItem={(outlet) => (
              <ListRow
                icon="storefront-outline"
                title={outlet.name}
                subtitle={outlet.address}
                value={format.amount(outlet.balance)}
              />
            )}
            onRefresh={query.reload}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default AccountScreen;
