import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDevice } from '../context/ServicesContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { getPeriodRange } from '../domain/periods';
import { spacing } from '../styles/theme';
import Button from './Button';
import Card from './Card';
import ChipRow from './ChipRow';
import FittedText from './FittedText';
import PeriodPresetChips from './PeriodPresetChips';
import Sheet from './Sheet';
import Text from './Text';

const SUGGESTED_PERIOD = { preset: 'days30' };

/** Chooses one of `presets` or two dates. `onClose` gets the new period, or nothing when dismissed. */
const PeriodSheet = ({ title, period, presets, onClose }) => {
  const { t } = useTranslation();
  const { format, today } = useWorkspace();
  const { DatePicker } = useDevice();
  const [range, setRange] = useState({
    ...getPeriodRange(SUGGESTED_PERIOD, today),
    ...getPeriodRange(period, today),
  });
  const [editedField, setEditedField] = useState(null);

  const handlePick = (date) => {
    setRange({ ...range, [editedField]: date });
    setEditedField(null);
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        {presets && (
          <ChipRow>
            <PeriodPresetChips presets={presets} period={period} onChange={onClose} />
          </ChipRow>
        )}
        <View style={styles.fields}>
          {['from', 'to'].map((field) => (
            <Card
              key={field}
              variant={field === editedField ? 'active' : undefined}
              aria-expanded={field === editedField}
              onPress={() => setEditedField(field === editedField ? null : field)}
              style={styles.field}
            >
              <Text variant="caption" color="secondary">
                {t(`period.${field}`)}
              </Text>
              <FittedText variant="largeStrong" color="primary">
                {format.dateWithYear(range[field])}
              </FittedText>
            </Card>
          ))}
        </View>
        {editedField && (
          <View style={styles.picker}>
            <DatePicker
              key={editedField}
              value={range[editedField]}
              minDate={editedField === 'to' ? range.from : undefined}
              maxDate={editedField === 'from' ? range.to : today}
              language={format.language}
              onPick={handlePick}
              onDismiss={() => setEditedField(null)}
            />
          </View>
        )}
        <Button label={t('period.apply')} onPress={() => onClose(range)} />
      </ScrollView>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.card, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  fields: { flexDirection: 'row', gap: spacing.gap },
  field: { flex: 1, padding: spacing.gap },
  // The iOS calendar needs the full width of a small phone.
  picker: { alignItems: 'center', marginHorizontal: -spacing.gutter },
});

export default PeriodSheet;
