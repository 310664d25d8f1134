import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/Badge';
import FittedText from '../../../components/FittedText';
import MetricTile from '../../../components/MetricTile';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { subtractAmounts } from '../../../domain/money';
import { getPercentChange } from '../../../domain/reports';
import { spacing } from '../../../styles/theme';

const TREND_STYLES = {
  up: { tone: 'success', icon: 'trending-up' },
  down: { tone: 'danger', icon: 'trending-down' },
  flat: { tone: 'neutral' },
};

const getTrend = (change) => (change === 0 ? 'flat' : change > 0 ? 'up' : 'down');

/** A figure with its change against the previous period. */
const ComparisonTile = ({ label, current, previous, formatValue }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const change = getPercentChange(current, previous);
  const trend = getTrend(change ?? subtractAmounts(current, previous));
  const changeLabel =
    change === null
      ? t(`reports.trend.${trend}`)
      : t(`reports.change.${trend}`, { percent: format.percent(Math.abs(change)) });

  return (
    <MetricTile label={label} value={formatValue(current)}>
      <View style={styles.comparison}>
        <Badge label={changeLabel} {...TREND_STYLES[trend]} />
        <FittedText variant="caption" color="secondary">
          {t('reports.previousValue', { value: formatValue(previous) })}
        </FittedText>
      </View>
    </MetricTile>
  );
};

const styles = StyleSheet.create({
  comparison: { alignSelf: 'stretch', alignItems: 'flex-start', gap: spacing.xs },
});

export default ComparisonTile;
