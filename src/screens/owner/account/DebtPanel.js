import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import FittedText from '../../../components/FittedText';
import Text from '../../../components/Text';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { getCreditBalance, getTotalDebt } from '../../../domain/outlets';
import { splitDebtByPeriod } from '../../../domain/schedule';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { estimateTextWidth } from '../../../styles/textWidth';
import { colors, radius, spacing } from '../../../styles/theme';
import { textVariants } from '../../../styles/typography';

const PERIOD_COLORS = {
  overdue: colors.onPanelDanger,
  thisWeek: colors.onPanelWarning,
  later: colors.onPanelPrimary,
};

/** The total debt, and when it falls due. `dueItems` is undefined until they are loaded. */
const DebtPanel = ({ outlets, dueItems }) => {
  const { t } = useTranslation();
  const { company, today, format } = useWorkspace();
  const totalDebt = getTotalDebt(outlets);
  const creditBalance = getCreditBalance(outlets);
  const parts = splitDebtByPeriod(dueItems ?? [], today, company);
  const legendWidths = parts.flatMap(({ period, amount }) => [
    estimateTextWidth(t(`schedule.period.${period}`), textVariants.caption.fontSize),
    estimateTextWidth(format.amount(amount), textVariants.bodyStrong.fontSize),
  ]);
  const isLegendStacked = useColumnCount(Math.max(...legendWidths) + spacing.gap) < parts.length;

  const renderParts = () => (
    <>
      <View style={styles.bar} aria-hidden>
        {parts
          .filter(({ amount }) => amount > 0)
          .map(({ period, amount }) => (
            <View
              key={period}
              // Factors that add up to less than 1 would leave part of the bar empty.
              style={[styles.segment, { flexGrow: amount * 100, backgroundColor: PERIOD_COLORS[period] }]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {parts.map(({ period, amount }) => (
          <View key={period} accessible style={isLegendStacked && [styles.legend, styles.legendRow]}>
            <View style={styles.legendLabel}>
              <View style={[styles.dot, { backgroundColor: PERIOD_COLORS[period] }]} />
              <Text variant="caption" color="onPanelMuted">
                {t(`schedule.period.${period}`)}
              </Text>
            </View>
            <Text variant="bodyStrong" color="onPanel">
              {format.amount(amount)}
            </Text>
          </View>
        ))}
      </View>
      {creditBalance < 0 && (
        <View accessible style={[styles.legend, styles.credit]}>
          <Text color="onPanelMuted">{t('account.otherOutletsCredit')}</Text>
          <Text variant="bodyStrong" color="onPanelSuccess">
            {format.amount(creditBalance)}
          </Text>
        </View>
      )}
    </>
  );

  return (
    <Card variant="panel" style={styles.panel}>
      <View accessible>
        <Text color="onPanelMuted">{totalDebt < 0 ? t('account.totalCredit') : t('account.totalDebt')}</Text>
        <FittedText variant="hero" color="onPanel">
          {format.amount(Math.abs(totalDebt))}
        </FittedText>
      </View>
      {dueItems?.length > 0 && renderParts()}
    </Card>
  );
};

const styles = StyleSheet.create({
  panel: { gap: spacing.gap, padding: spacing.gutter },
  bar: { height: 8, flexDirection: 'row', gap: 3 },
  segment: { minWidth: 8, flexBasis: 0, borderRadius: radius.pill },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    rowGap: spacing.sm,
  },
  legendRow: { width: '100%' },
  legendLabel: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  credit: { paddingTop: spacing.gap, borderTopWidth: 1, borderTopColor: colors.panelTrack },
});

export default DebtPanel;
