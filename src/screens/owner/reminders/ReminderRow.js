import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import Badge from '../../../components/Badge';
import Text from '../../../components/Text';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { getDuePeriod } from '../../../domain/schedule';
import { keepSizeTogether } from '../../../i18n/keepSizeTogether';
import { colors, sizes, spacing } from '../../../styles/theme';

const ReminderRow = ({ reminder: { productId, name, nextDate, avgIntervalDays }, isEnabled, onToggle }) => {
  const { t } = useTranslation();
  const { company, today, format } = useWorkspace();
  // Holds the switch at the requested value while the permission prompt is open.
  const [pendingValue, setPendingValue] = useState(null);
  const value = pendingValue ?? isEnabled;
  const productName = format.productName(name);
  const intervalDays = Math.round(avgIntervalDays);

  const handleChange = async (newValue) => {
    setPendingValue(newValue);
    await onToggle(productId, newValue).finally(() => setPendingValue(null));
  };

  const renderDateBadge = () => {
    if (nextDate < today)
      return <Badge tone="warning" label={t('reminders.dueSince', { date: format.date(nextDate) })} />;
    if (nextDate === today) return <Badge tone="warning" label={t('reminders.dueToday')} />;
    const isThisWeek = getDuePeriod(nextDate, today, company) === 'thisWeek';
    return <Badge tone={isThisWeek ? 'primary' : 'neutral'} label={format.weekdayDate(nextDate)} />;
  };

  return (
    <View style={styles.row}>
      <View style={styles.content} accessible>
        <Text variant="bodyStrong">{keepSizeTogether(productName)}</Text>
        <View style={styles.details}>
          {renderDateBadge()}
          <Text variant="caption" color="secondary">
            {intervalDays === 1 ? t('reminders.daily') : t('reminders.interval', { count: intervalDays })}
          </Text>
        </View>
      </View>
      <View style={styles.control}>
        {/* The platform's switch is lower than a touch target, so the area around it toggles too. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => handleChange(!value)}
          style={StyleSheet.absoluteFill}
        />
        <Switch
          accessibilityLabel={t('reminders.switch', { name: productName })}
          value={value}
          onValueChange={handleChange}
          trackColor={{ false: colors.fieldBorder, true: colors.primary }}
          thumbColor={colors.surface}
          activeThumbColor={colors.surface}
          ios_backgroundColor={colors.fieldBorder}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingStart: spacing.card },
  content: { flex: 1, gap: spacing.xs, paddingVertical: spacing.gap },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  control: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.card },
});

export default ReminderRow;
