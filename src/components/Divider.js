import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../styles/theme';

const Divider = ({ isInset }) => <View style={[styles.divider, isInset && styles.inset]} />;

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.grey },
  inset: { marginHorizontal: spacing.card },
});

export default memo(Divider);
