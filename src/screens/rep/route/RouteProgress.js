import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { spacing } from '../../../styles/theme';
import { useTodaySummary } from '../reports/useTodaySummary';

const RouteProgress = ({ stops }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const orderedAmount = useTodaySummary().orders.total;
  const countStops = (status) => stops.filter((stop) => stop.status === status).length;
  const [doneCount, skippedCount] = [countStops('done'), countStops('skipped')];
  const label = t('route.progress', { doneCount, count: stops.length });

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption" color="secondary">
          {format.join(
            skippedCount > 0 && t('route.skippedCount', { count: skippedCount }),
            t('route.ordered', { amount: format.amount(orderedAmount) }),
          )}
        </Text>
      </View>
      <ProgressBar label={label} fraction={(doneCount + skippedCount) / stops.length} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.gap },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

export default RouteProgress;
