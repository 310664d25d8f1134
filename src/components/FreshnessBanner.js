import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isConnectionError } from '../api/client';
import { OUTDATED_AFTER_MS } from '../config/limits';
import { useWorkspace } from '../context/WorkspaceContext';
import { useClock } from '../hooks/useClock';
import { useIsOnline } from '../hooks/useIsOnline';
import { readableColumn, spacing } from '../styles/theme';
import Banner from './Banner';

/** Says why the stored data on screen may not be current. Draws nothing while it is. */
const FreshnessBanner = ({ updatedAt, error, onRetry }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const isOnline = useIsOnline();
  const isOutdated = useClock((now) => now - updatedAt > OUTDATED_AFTER_MS);

  if (!updatedAt || (isOnline && !isOutdated && !error)) return null;

  const time = format.timestamp(updatedAt);
  const isUnreachable = !isOnline || isConnectionError(error);

  return (
    <View style={styles.container}>
      <Banner
        tone={isOutdated || isOnline ? 'warning' : 'neutral'}
        icon={isUnreachable ? 'cloud-offline-outline' : 'time-outline'}
        title={isOutdated ? t('freshness.outdated') : undefined}
        message={
          isOutdated
            ? t('freshness.lastUpdated', { time })
            : t(isOnline ? 'freshness.refreshFailed' : 'freshness.offline', { time })
        }
        onPress={isOnline ? onRetry : undefined}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { ...readableColumn, paddingHorizontal: spacing.gutter, paddingTop: spacing.gap },
});

export default FreshnessBanner;
