import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, tones } from '../styles/theme';
import Icon from './Icon';
import Text from './Text';

const Badge = ({ label, icon, tone = 'neutral', numberOfLines }) => {
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text variant="captionStrong" color={foreground} numberOfLines={numberOfLines} style={styles.label}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});

export default memo(Badge);
