import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, readableColumn, spacing } from '../styles/theme';
import Header from './Header';

/** The frame of every screen: header, `toolbar` for filters, content, and `footer` for the main action. */
const Screen = ({ toolbar, footer, children, ...headerProps }) => {
  const insets = useSafeAreaInsets();
  // The tab bar already keeps clear of the home indicator.
  const bottomInset = { paddingBottom: headerProps.isTab ? 0 : insets.bottom };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header {...headerProps} />
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <View style={[styles.content, !footer && bottomInset]}>{children}</View>
      {footer && (
        <View style={[styles.footer, bottomInset]}>
          <View style={styles.footerActions}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  toolbar: {
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  footerActions: {
    ...readableColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
});

export default Screen;
