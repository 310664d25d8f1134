import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../api/client';
import { describeError } from '../i18n/describeError';
import EmptyState from './EmptyState';
import FreshnessBanner from './FreshnessBanner';
import ProgressBar from './ProgressBar';
import ScrollContent from './ScrollContent';
import Skeleton from './Skeleton';

/** Shows a query's loading, error, offline and outdated states, and calls `children` with its data. */
const QueryView = ({ query: { data, updatedAt, error, progress, reload }, children }) => {
  const { t } = useTranslation();

  if (data !== undefined) {
    return (
      <>
        <FreshnessBanner updatedAt={updatedAt} error={error} onRetry={reload} />
        {children(data)}
      </>
    );
  }

  if (typeof progress === 'number') {
    return (
      <ScrollContent>
        <EmptyState
          icon="cloud-download-outline"
          title={t('freshness.downloading')}
          message={t('freshness.downloadingHint')}
        >
          <ProgressBar label={t('freshness.downloading')} fraction={progress} />
        </EmptyState>
      </ScrollContent>
    );
  }

  if (!error) return <Skeleton />;

  return (
    <ScrollContent>
      <EmptyState
        icon={isConnectionError(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
        tone={isConnectionError(error) ? 'warning' : 'danger'}
        title={t('common.loadFailed')}
        message={describeError(error, t)}
        actionLabel={t('common.tryAgain')}
        onAction={reload}
      />
    </ScrollContent>
  );
};

export default QueryView;
