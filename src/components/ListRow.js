import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/theme';
import Icon from './Icon';
import IconDisc from './IconDisc';
import Text from './Text';
import Touchable from './Touchable';

/** Every part but `title` is optional. The value moves under the title when the two do not fit side by side. */
const ListRow = ({
  icon,
  iconTone,
  leading,
  title,
  titleColor,
  subtitle,
  subtitleColor = 'secondary',
  value,
  valueColor,
  valueCaption,
  valueCaptionColor = 'secondary',
  trailing,
  hasChevron,
  onPress,
}) => {
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={styles.row}>
      {icon ? <IconDisc name={icon} tone={iconTone} /> : leading}
      <View style={styles.content}>
        <View style={styles.titles}>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color={subtitleColor} numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        {Boolean(value) && (
          <View style={styles.values}>
            <Text variant="amount" color={valueColor}>
              {value}
            </Text>
            {Boolean(valueCaption) && (
              <Text variant="caption" color={valueCaptionColor}>
                {valueCaption}
              </Text>
            )}
          </View>
        )}
        {trailing && <View style={styles.values}>{trailing}</View>}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={16} />}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  values: { alignItems: 'flex-end', maxWidth: '100%', marginStart: 'auto' },
});

export default ListRow;
