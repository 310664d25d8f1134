import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { spacing } from '../styles/theme';
import Icon from './Icon';
import IconDisc from './IconDisc';
import SplitLine from './SplitLine';
import Subtitle from './Subtitle';
import Text from './Text';
import Touchable from './Touchable';

// A longer value is set smaller, so that it stays beside the title.
const MAX_REGULAR_VALUE_LENGTH = 14;

/**
 * Every part but `title` is optional. `value` faces the title, and `valueCaption` or `trailing` then faces
 * the subtitle. Without a value, `trailing` faces both.
 */
const ListRow = ({
  icon,
  iconTone,
  leading,
  title,
  titleColor,
  subtitle,
  reference,
  subtitleColor,
  value,
  valueColor,
  valueCaption,
  valueCaptionColor = 'secondary',
  trailing,
  hasChevron,
  onPress,
}) => {
  const Container = onPress ? Touchable : View;
  // On a narrow screen, two columns of text need the width of the decorative icon.
  const hasIcon = !(useIsNarrow() && (value || trailing)) && Boolean(icon);

  const titleText = (
    <Text variant="bodyStrong" color={titleColor}>
      {title}
    </Text>
  );
  const subtitleText = <Subtitle text={subtitle} reference={reference} color={subtitleColor} />;
  const valueText = (
    <Text variant={value?.length > MAX_REGULAR_VALUE_LENGTH ? 'bodyStrong' : 'amount'} color={valueColor}>
      {value}
    </Text>
  );
  const captionText = Boolean(valueCaption) && (
    <Text variant="caption" color={valueCaptionColor}>
      {valueCaption}
    </Text>
  );

  return (
    <Container onPress={onPress} style={styles.row}>
      {hasIcon ? <IconDisc name={icon} tone={iconTone} /> : leading}
      <View style={styles.content}>
        {value ? (
          <>
            <SplitLine end={valueText}>{titleText}</SplitLine>
            <SplitLine isTopAligned end={captionText || trailing}>
              {subtitleText}
            </SplitLine>
          </>
        ) : (
          <SplitLine end={trailing}>
            {titleText}
            {subtitleText}
          </SplitLine>
        )}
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
  content: { flex: 1 },
});

export default ListRow;
