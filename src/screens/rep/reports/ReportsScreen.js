import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SegmentedControl from '../../../components/SegmentedControl';
import Screen from '../../../components/Screen';
import MonthReport from './MonthReport';
import SalesHistory from './SalesHistory';
import ShareTodayButton from './ShareTodayButton';
import TodayReport from './TodayReport';

const REPORTS = { month: MonthReport, today: TodayReport, sales: SalesHistory };

const ReportsScreen = () => {
  const { t } = useTranslation();
  const [reportName, setReportName] = useState('month');
  const Report = REPORTS[reportName];

  return (
    <Screen
      isTab
      title={t('tabs.reports')}
      toolbar={
        <SegmentedControl
          label={t('tabs.reports')}
          options={Object.keys(REPORTS).map((value) => ({ value, label: t(`reports.view.${value}`) }))}
          value={reportName}
          onChange={setReportName}
        />
      }
      footer={reportName === 'today' && <ShareTodayButton />}
    >
      <Report />
    </Screen>
  );
};

export default ReportsScreen;
