import { useTranslation } from 'react-i18next';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import QueryView from '../../../components/QueryView';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { buildSchedule } from '../../../domain/schedule';
import { useDueItems } from '../../../hooks/owner/useDueItems';
import { useOutlets } from '../../../hooks/owner/useOutlets';
import { indexById } from '../../../utils/collections';
import DueItemRow from './DueItemRow';

const ScheduleScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { company, today, format, refresh } = useWorkspace();
  const dueItemsQuery = useDueItems();
  const outletsById = indexById(useOutlets().data ?? []);

  const renderItem = (item) => (
    <DueItemRow
      item={item}
      outletName={outletsById.get(item.outletId)?.name}
      onPress={
        item.invoiceId ? () => navigation.navigate('Invoice', { invoiceId: item.invoiceId }) : undefined
      }
    />
  );

  const renderRemainder = ({ items, total, from }) => (
    <RowGroup>
      <ListRow
        icon="time-outline"
        iconTone="neutral"
        title={t('schedule.dueFrom', { date: format.date(from) })}
        subtitle={t('schedule.paymentCount', { count: items.length })}
        value={format.amount(total)}
      />
    </RowGroup>
  );

  const renderSchedule = (dueItems) => {
    const { overdue, weeks, remainder } = buildSchedule(dueItems, today, company);
    const sections = [
      { ...overdue, key: 'overdue', title: t('schedule.period.overdue'), isDanger: true },
      ...weeks.map((week) => ({
        ...week,
        key: week.from,
        title: week.isCurrent ? t('schedule.period.thisWeek') : format.dateRange(week.from, week.to),
      })),
    ].map((section) => ({ ...section, detail: format.amount(section.total) }));

    return (
      <CardList
        hasColumns
        sections={sections}
        renderItem={renderItem}
        footer={remainder.items.length > 0 ? renderRemainder(remainder) : null}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t('schedule.empty')}
            message={t('schedule.emptyHint')}
          />
        }
        onRefresh={refresh}
      />
    );
  };

  return (
    <Screen isTab title={t('tabs.schedule')} subtitle={t('schedule.subtitle')}>
      <QueryView query={{ ...dueItemsQuery, reload: refresh }}>{renderSchedule}</QueryView>
    </Screen>
  );
};

export default ScheduleScreen;
