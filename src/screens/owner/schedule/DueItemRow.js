import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ListRow from '../../../components/ListRow';
import Text from '../../../components/Text';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { countOverdueDays } from '../../../domain/dueItems';
import { getDuePeriod } from '../../../domain/schedule';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { colors, spacing, tones } from '../../../styles/theme';

const PERIOD_TONES = { overdue: tones.danger, thisWeek: tones.warning, later: tones.neutral };

/** `outletName` is undefined until the outlets are loaded. */
const DueItemRow = ({ item, outletName, onPress }) => {
  const { t } = useTranslation();
  const { company, today, format } = useWorkspace();
  const isNarrow = useIsNarrow();
  const period = getDuePeriod(item.dueDate, today, company);
  const { foreground, background } = PERIOD_TONES[period];
  const isOverdue = period === 'overdue';
  const reference = item.invoiceNumber ? format.code(item.invoiceNumber) : t('schedule.adjustment');
  const overdueLabel = t('schedule.daysOverdue', { count: countOverdueDays(item, today) });
  const title = isOverdue ? overdueLabel : outletName;
  const subtitle = isOverdue ? outletName : undefined;
  const color = isOverdue ? 'danger' : undefined;
  const captionColor = isOverdue ? 'onGrey' : undefined;

  const dateTile = (
    <View style={[styles.date, { backgroundColor: colors[background] }]}>
      <Text variant="bodyStrong" color={foreground}>
        {format.number(Number(item.dueDate.slice(8)))}
      </Text>
      <Text variant="caption" color={foreground} isCentered style={styles.month}>
        {format.shortMonth(item.dueDate)}
      </Text>
    </View>
  );

  return (
    <ListRow
      leading={!isNarrow && dateTile}
      title={title ?? reference}
      titleColor={color}
      subtitle={isNarrow ? format.join(format.dateWithoutYear(item.dueDate), subtitle) : subtitle}
      reference={title && reference}
      subtitleColor={captionColor}
      value={format.amount(item.remainingAmount)}
      valueColor={color}
      valueCaption={
        item.remainingAmount < item.amount && t('schedule.ofAmount', { amount: format.amount(item.amount) })
      }
      valueCaptionColor={captionColor}
      onPress={onPress}
    />
  );
};

const styles = StyleSheet.create({
  date: {
    minWidth: 44,
    maxWidth: 64,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: 10,
  },
  month: { marginTop: -2 },
});

export default DueItemRow;
