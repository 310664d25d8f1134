import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../styles/theme';
import FittedText from './FittedText';
import IconButton from './IconButton';
import Subtitle from './Subtitle';
import Text from './Text';

/** A tab's header has a large title and Settings. Any other has Back and a centered title. */
const Header = ({ title, subtitle, reference, action, isTab }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, isTab && styles.tabHeader, { paddingTop: insets.top + spacing.sm }]}>
      {!isTab && (
        <IconButton
          icon="arrow-back"
          color="text"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.titles}>
        {isTab ? (
          <FittedText variant="title" role="heading">
            {title}
          </FittedText>
        ) : (
          <Text variant="heading" role="heading" isCentered numberOfLines={2}>
            {title}
          </Text>
        )}
        <Subtitle text={subtitle} reference={reference} isCentered={!isTab} />
      </View>
      <View style={styles.actions}>
        {action}
        {isTab && (
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabHeader: { paddingStart: spacing.gutter },
  titles: { flex: 1, minHeight: 52, justifyContent: 'center' },
  actions: { minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
});

export default memo(Header);
