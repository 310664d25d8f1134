import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BarChart from '../../../components/BarChart';
import Card from '../../../components/Card';
import QueryView from '../../../components/QueryView';
import ScrollContent from '../../../components/ScrollContent';
import SectionHeader from '../../../components/SectionHeader';
import TileGrid from '../../../components/TileGrid';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { addMonths, getMonth } from '../../../domain/calendar';
import { useQuery } from '../../../hooks/useQuery';
import ComparisonTile from './ComparisonTile';
import MonthStepper from './MonthStepper';
import StatementLink from './StatementLink';

const MonthReport = () => {
  const { t } = useTranslation();
  const { format, today } = useWorkspace();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(getMonth(today), monthOffset);
  const query = useQuery(['monthlyReport', month], (api) => api.get('/reports/monthly', { month }));

  const renderReport = ({ current, previous, salesByMonth }) => {
    const renderTile = (field, label, formatValue = format.amount) => (
      <ComparisonTile
        label={label}
        current={current[field]}
        previous={previous[field]}
        formatValue={formatValue}
      />
    );

    return (
      <ScrollContent onRefresh={query.reload}>
        <TileGrid values={[current.sales, current.collections, current.orderTotal].map(format.amount)}>
          {renderTile('sales', t('reports.sales'))}
          {renderTile('collections', t('reports.collections'))}
          {renderTile('visitCount', t('reports.visits'), format.number)}
          {renderTile('orderTotal', format.join(t('reports.orders'), format.number(current.orderCount)))}
        </TileGrid>
        <SectionHeader title={t('reports.salesByMonth')} />
        <Card>
          <BarChart key={month} label={t('reports.salesByMonth')} bars={salesByMonth} />
        </Card>
        <StatementLink />
      </ScrollContent>
    );
  };

  return (
    <>
      <MonthStepper
        month={month}
        previousPeriod={query.data?.previous}
        onStep={(step) => setMonthOffset((offset) => Math.min(offset + step, 0))}
      />
      <QueryView query={query}>{renderReport}</QueryView>
    </>
  );
};

export default MonthReport;
