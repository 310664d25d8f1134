import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useWorkspace } from '../context/WorkspaceContext';
import { getChartScale } from '../domain/chartScale';
import { colors, spacing } from '../styles/theme';
import FittedText from './FittedText';
import IconButton from './IconButton';
import Text from './Text';

const PLOT_HEIGHT = 96;
const MIN_BAR_HEIGHT = 2;

// Arabic and Sorani month names have no distinct initials, and are commonly replaced by their numbers.
const formatAxisLabel = (month, format) =>
  format.isRtl ? format.number(Number(month.slice(5))) : format.shortMonth(month)[0];

/**
 * Monthly `bars` (`{ month, amount }`, oldest first, at least one) to scale, for the inside of a Card.
 * The selected month shows its full amount. Bars are narrower than a touch target, so buttons also select.
 */
const BarChart = ({ label, bars }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const [selectedMonth, setSelectedMonth] = useState(null);
  const selectedBar = bars.find((bar) => bar.month === selectedMonth) ?? bars.at(-1);
  const selectedIndex = bars.indexOf(selectedBar);
  const { positiveExtent, negativeExtent } = getChartScale(bars.map((bar) => bar.amount));
  const getHeight = (amount) => (amount / (positiveExtent + negativeExtent || 1)) * PLOT_HEIGHT;
  const baselineOffset = getHeight(positiveExtent);
  const plotHeight = getHeight(positiveExtent + negativeExtent);

  const renderBar = (bar) => {
    const height = bar.amount === 0 ? 0 : Math.max(getHeight(Math.abs(bar.amount)), MIN_BAR_HEIGHT);
    const isNegative = bar.amount < 0;
    const [color, selectedColor] = isNegative ? ['dangerBorder', 'danger'] : ['primarySoft', 'primary'];
    const barStyle = {
      height,
      marginTop: isNegative ? baselineOffset : baselineOffset - height,
      backgroundColor: colors[bar === selectedBar ? selectedColor : color],
    };
    return (
      <Pressable
        key={bar.month}
        role="img"
        tabIndex={-1}
        aria-label={format.join(format.month(bar.month), format.amount(bar.amount))}
        onPress={() => setSelectedMonth(bar.month)}
        style={styles.column}
      >
        <View testID={`bar-${bar.month}`} style={[isNegative ? styles.negativeBar : styles.bar, barStyle]} />
      </Pressable>
    );
  };

  const renderScaleLabel = (value) =>
    value !== 0 && (
      <Text variant="caption" color="secondary" aria-hidden style={styles.scaleLabel}>
        {format.compactNumber(value)}
      </Text>
    );

  const renderStepButton = (step, icon, buttonLabel) => (
    <IconButton
      icon={icon}
      size={20}
      label={buttonLabel}
      isDisabled={!bars[selectedIndex + step]}
      onPress={() => setSelectedMonth(bars[selectedIndex + step].month)}
    />
  );

  return (
    <View role="group" aria-label={label}>
      <View style={styles.selection}>
        <View accessible aria-live="polite" style={styles.fill}>
          <Text variant="caption" color="secondary">
            {format.month(selectedBar.month)}
          </Text>
          <FittedText variant="metric">{format.amount(selectedBar.amount)}</FittedText>
        </View>
        {renderStepButton(-1, 'chevron-back', t('chart.previousMonth'))}
        {renderStepButton(1, 'chevron-forward', t('chart.nextMonth'))}
      </View>
      {renderScaleLabel(positiveExtent)}
      <View style={[styles.columns, { height: plotHeight }]}>
        <View style={[styles.gridLine, { top: 0 }]} />
        <View style={[styles.gridLine, { top: plotHeight }]} />
        <View style={[styles.gridLine, styles.baseline, { top: baselineOffset }]} />
        {bars.map(renderBar)}
      </View>
      {renderScaleLabel(-negativeExtent)}
      <View aria-hidden style={[styles.columns, styles.axis]}>
        {bars.map((bar) => (
          <Text
            key={bar.month}
            variant={bar === selectedBar ? 'captionStrong' : 'caption'}
            color={bar === selectedBar ? 'primary' : 'secondary'}
            isCentered
            maxFontSizeMultiplier={1.2}
            style={styles.fill}
          >
            {formatAxisLabel(bar.month, format)}
          </Text>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  selection: {
    flexDirection: 'row',
    alignItems: 'center',
    marginEnd: -spacing.gap,
    marginBottom: spacing.xs,
  },
  fill: { flex: 1 },
  scaleLabel: { alignSelf: 'flex-end' },
  columns: { flexDirection: 'row' },
  column: { flex: 1, paddingHorizontal: 2 },
  bar: { borderTopStartRadius: 4, borderTopEndRadius: 4 },
  negativeBar: { borderBottomStartRadius: 4, borderBottomEndRadius: 4 },
  gridLine: { position: 'absolute', start: 0, end: 0, height: 1, backgroundColor: colors.border },
  baseline: { backgroundColor: colors.fieldBorder },
  axis: { marginTop: 6 },
});

export default BarChart;
