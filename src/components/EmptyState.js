import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/theme';
import Button from './Button';
import IconDisc from './IconDisc';
import Text from './Text';

const EmptyState = ({ icon, tone, title, message, actionLabel, onAction, children }) => (
  <View style={styles.container}>
    <IconDisc name={icon} tone={tone} size={88} />
    <Text variant="metric" role="heading" isCentered style={styles.title}>
      {title}
    </Text>
    <Text variant="large" color="secondary" isCentered>
      {message}
    </Text>
    {children && <View style={styles.extra}>{children}</View>}
    {actionLabel && <Button variant="outline" label={actionLabel} onPress={onAction} style={styles.action} />}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 310,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  title: { marginTop: spacing.sm },
  extra: { alignSelf: 'stretch', marginTop: spacing.gap },
  action: { minWidth: 180, marginTop: spacing.gap },
});

export default EmptyState;
