import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../styles/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Input from './Input';
import Text from './Text';

const PASSWORD_PROPS = { autoCapitalize: 'none', autoCorrect: false };

const Field = ({ label, icon, hint, error, isPassword, ...inputProps }) => {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      <Text variant="bodyStrong" aria-hidden>
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} />}
        <Input
          aria-label={label}
          secureTextEntry={isPassword && !isRevealed}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...(isPassword && PASSWORD_PROPS)}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            size={20}
            label={isRevealed ? t('common.hidePassword') : t('common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {Boolean(error) && (
        <Text color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {hint && !error && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingStart: spacing.card,
    paddingEnd: spacing.xs,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
});

export default Field;
