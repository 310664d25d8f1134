import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CardList from '../../components/CardList';
import ChipRow from '../../components/ChipRow';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import PeriodChip from '../../components/PeriodChip';
import PeriodPresetChips from '../../components/PeriodPresetChips';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import TileGrid from '../../components/TileGrid';
import { useWorkspace } from '../../context/WorkspaceContext';
import { usePdfSharing } from '../../hooks/usePdfSharing';
import BalanceTile from './BalanceTile';
import { buildMonthSections } from './buildMonthSections';
import { buildStatementPdf } from './buildStatementPdf';
import LedgerEntryRow from './LedgerEntryRow';
import { useStatement } from './useStatement';

const PRESETS = ['days30', 'months3'];

const StatementScreen = ({ navigation, route }) => {
  const { outletId, outletName } = route.params;
  const { t } = useTranslation();
  const { company, format } = useWorkspace();
  const sharePdf = usePdfSharing();
  const [period, setPeriod] = useState({ preset: PRESETS[0] });
  const { query, range, loadAllEntries } = useStatement(outletId, period);

  const handleShare = () =>
    sharePdf(async () =>
      buildStatementPdf({ outletName, ...(await loadAllEntries()) }, { t, format, company }),
    );

  const renderEntry = (entry) => {
    const { invoiceId } = entry;
    const handlePress = invoiceId ? () => navigation.navigate('Invoice', { invoiceId }) : undefined;
    return <LedgerEntryRow entry={entry} onPress={handlePress} />;
  };

  return (
    <Screen
      title={t('statement.title')}
      subtitle={outletName}
      action={
        <IconButton
          icon="share-outline"
          color="primary"
          label={t('common.share')}
          isDisabled={!query.data}
          onPress={handleShare}
        />
      }
      toolbar={
        <ChipRow>
          <PeriodPresetChips presets={PRESETS} period={period} onChange={setPeriod} />
          <PeriodChip period={period} isSelected={!period.preset} onChange={setPeriod} />
        </ChipRow>
      }
    >
      <QueryView query={query}>
        {(page) => (
          <CardList
            key={JSON.stringify(period)}
            header={
              <TileGrid values={[page.openingBalance, page.closingBalance].map(format.amount)}>
                <BalanceTile
                  label={t('statement.openingBalance')}
                  balance={page.openingBalance}
                  date={range.from}
                />
                <BalanceTile
                  label={t('statement.closingBalance')}
                  balance={page.closingBalance}
                  date={range.to}
                  debtColor="primary"
                />
              </TileGrid>
            }
            sections={buildMonthSections(page.items, format)}
            renderItem={renderEntry}
            empty={
              <EmptyState
                icon="calendar-outline"
                title={t('statement.empty')}
                message={t('statement.emptyHint')}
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

export default StatementScreen;
