import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, sizes, spacing } from '../styles/theme';
import IconButton from './IconButton';
import Text from './Text';

/** A panel at the bottom of the screen, for a component opened with `useDialog().open`. */
const Sheet = ({ title, onClose, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const handleDismiss = () => onClose();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      <Pressable aria-hidden tabIndex={-1} onPress={handleDismiss} style={styles.dismissArea} />
      <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.gap }]}>
        <View style={styles.header}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={handleDismiss} />
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1, minHeight: 64 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.formWidth,
    alignSelf: 'center',
    borderTopStartRadius: radius.dialog,
    borderTopEndRadius: radius.dialog,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.gap, paddingStart: spacing.gutter },
  title: { flex: 1 },
});

export default Sheet;
