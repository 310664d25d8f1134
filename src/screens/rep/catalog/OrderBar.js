import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../../components/Button';
import FittedText from '../../../components/FittedText';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { estimateTextWidth } from '../../../styles/textWidth';
import { colors, radius, readableColumn, shadows, spacing } from '../../../styles/theme';
import { textVariants } from '../../../styles/typography';

// A label that is wider than this part of the screen leaves the total no room, so an arrow replaces it.
const MAX_LABEL_WIDTH_FRACTION = 0.42;

/** Floats over the product grid with the document's running total. */
const OrderBar = ({ document, onReview }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const label = t(`document.review.${document.type}`);
  const labelWidth = estimateTextWidth(label, textVariants.largeStrong.fontSize * fontScale);
  const saving =
    document.discountTotal > 0 && t('catalog.saved', { amount: format.amount(document.discountTotal) });

  return (
    <View style={[styles.overlay, { bottom: insets.bottom + spacing.card }]}>
      <View style={styles.bar}>
        <View style={styles.totals}>
          <Text variant="caption" color="onPanelMuted" numberOfLines={3}>
            {format.join(t('common.productCount', { count: document.lineCount }), saving)}
          </Text>
          <FittedText variant="metric" color="onPanel">
            {format.amount(document.total)}
          </FittedText>
        </View>
        {labelWidth <= width * MAX_LABEL_WIDTH_FRACTION ? (
          <Button variant="onPanel" label={label} onPress={onReview} />
        ) : (
          <View style={styles.arrowButton}>
            <IconButton icon="arrow-forward" color="text" label={label} onPress={onReview} />
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', start: spacing.gutter, end: spacing.gutter, pointerEvents: 'box-none' },
  bar: {
    ...readableColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gap,
    paddingStart: spacing.gutter,
    borderRadius: radius.panel,
    backgroundColor: colors.panel,
    boxShadow: shadows.floating,
  },
  totals: { flex: 1 },
  arrowButton: { borderRadius: radius.control, backgroundColor: colors.surface },
});

export default OrderBar;
