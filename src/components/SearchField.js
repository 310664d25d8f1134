import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../styles/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Input from './Input';

const MAX_QUERY_LENGTH = 100;

const SearchField = ({ value, onChangeText, placeholder }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.field}>
      <Icon name="search-outline" size={18} />
      <Input
        role="searchbox"
        variant="body"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.onGrey}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.grey,
  },
});

export default memo(SearchField);
