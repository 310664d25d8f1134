import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../styles/theme';
import Text from './Text';
import Touchable from './Touchable';

/** `detail` is a total or a count; with `onPress` it is a link. */
const SectionHeader = ({ title, detail, color, onPress }) => {
  const detailText = (
    <Text variant="bodyStrong" color={onPress ? 'primary' : (color ?? 'secondary')}>
      {detail}
    </Text>
  );

  return (
    <View style={styles.header}>
      <Text variant="largeStrong" color={color} role="heading" style={styles.title}>
        {title}
      </Text>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.link}>
          {detailText}
        </Touchable>
      ) : (
        Boolean(detail) && detailText
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.gap,
    paddingTop: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -10,
  },
});

export default SectionHeader;
