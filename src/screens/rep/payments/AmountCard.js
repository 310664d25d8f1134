import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import FittedText from '../../../components/FittedText';
import Input from '../../../components/Input';
import Text from '../../../components/Text';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { colors, spacing } from '../../../styles/theme';

const MAX_TEXT_LENGTH = 20;
// Longer text would clip at the hero size on a narrow phone.
const MAX_HERO_TEXT_LENGTH = 9;

/** The amount field. It shows `text` as typed while focused, and the formatted `amount` otherwise. */
const AmountCard = ({ text, amount, error, balanceAfter, onChangeText }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const [isFocused, setIsFocused] = useState(false);
  const isFormatted = !isFocused && amount !== undefined;

  return (
    <Card variant={isFocused ? 'active' : undefined} style={[styles.card, Boolean(error) && styles.invalid]}>
      <Text color="secondary" isCentered aria-hidden>
        {t('cashPayment.amount')}
      </Text>
      <View style={styles.field}>
        <Input
          aria-label={t('cashPayment.amount')}
          variant={text.length > MAX_HERO_TEXT_LENGTH ? 'title' : 'hero'}
          isCentered
          autoFocus
          keyboardType="decimal-pad"
          maxLength={MAX_TEXT_LENGTH}
          placeholder={format.amount(0)}
          value={text}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {isFormatted && (
          <View style={styles.formatted} aria-hidden>
            <FittedText variant="hero" isCentered>
              {format.amount(amount)}
            </FittedText>
          </View>
        )}
      </View>
      {error ? (
        <Text color="danger" role="alert" aria-live="polite" isCentered>
          {error}
        </Text>
      ) : (
        <View style={styles.balance} accessible>
          <Text color="secondary" isCentered>
            {balanceAfter < 0 ? t('cashPayment.creditAfter') : t('cashPayment.balanceAfter')}
          </Text>
          <Text variant="bodyStrong" color={balanceAfter < 0 ? 'success' : 'text'}>
            {format.amount(Math.abs(balanceAfter))}
          </Text>
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.lg },
  invalid: { borderColor: colors.danger },
  field: { minHeight: 60, flexDirection: 'row' },
  formatted: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  balance: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xs },
});

export default AmountCard;
