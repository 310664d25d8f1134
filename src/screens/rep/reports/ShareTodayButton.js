import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { useSnapshot } from '../../../hooks/rep/useSnapshot';
import { usePdfSharing } from '../../../hooks/usePdfSharing';
import { buildTodayPdf } from './buildTodayPdf';
import { useTodaySummary } from './useTodaySummary';

const ShareTodayButton = () => {
  const { t } = useTranslation();
  const { user, format } = useWorkspace();
  const summary = useTodaySummary();
  const isLoaded = useSnapshot((state) => state.hasCustomers);
  const sharePdf = usePdfSharing();

  return (
    <Button
      icon="share-outline"
      label={t('reports.shareToday')}
      isDisabled={!isLoaded}
      onPress={() => sharePdf(() => buildTodayPdf({ summary, user, format, t }))}
    />
  );
};

export default ShareTodayButton;
