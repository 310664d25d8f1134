import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, spacing } from '../styles/theme';
import Button from './Button';
import IconDisc from './IconDisc';
import Text from './Text';

/** Screens open it with `useDialog`. `onClose` gets the pressed action's `value`. */
const Dialog = ({ icon, tone, title, message, actions, onClose }) => (
  <ScrollView style={styles.backdrop} contentContainerStyle={styles.centered}>
    <View style={styles.dialog}>
      <IconDisc name={icon} tone={tone} size={60} />
      <Text variant="heading" role="heading" isCentered>
        {title}
      </Text>
      {message && (
        <Text variant="large" color="secondary" isCentered>
          {message}
        </Text>
      )}
      <View style={styles.actions}>
        {actions.map(({ label, variant, value }) => (
          <Button key={label} label={label} variant={variant} onPress={() => onClose(value)} />
        ))}
      </View>
    </View>
  </ScrollView>
);

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.gutter },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.lg,
    borderRadius: radius.dialog,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
});

export default Dialog;
