import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { getMonth } from '../../../domain/calendar';
import { readableColumn, spacing } from '../../../styles/theme';

/** `onStep` gets -1 or 1. `previousPeriod` is undefined until the report is loaded. */
const MonthStepper = ({ month, previousPeriod, onStep }) => {
  const { t } = useTranslation();
  const { format, today } = useWorkspace();

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        size={20}
        label={t('reports.earlierMonth')}
        onPress={() => onStep(-1)}
      />
      <View style={styles.titles}>
        <Text variant="largeStrong" role="heading" aria-live="polite" isCentered>
          {format.month(month)}
        </Text>
        {previousPeriod && (
          <Text variant="caption" color="secondary" isCentered>
            {t('reports.against', {
              period: [previousPeriod.from, previousPeriod.to].map(format.dateWithoutYear).join(' – '),
            })}
          </Text>
        )}
      </View>
      <IconButton
        icon="chevron-forward"
        size={20}
        label={t('reports.laterMonth')}
        isDisabled={month >= getMonth(today)}
        onPress={() => onStep(1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {
    ...readableColumn,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.gap,
    paddingBottom: spacing.xs,
  },
  titles: { flex: 1 },
});

export default MonthStepper;
