import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../../components/Button';
import FittedText from '../../../components/FittedText';
import Text from '../../../components/Text';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { estimateTextWidth } from '../../../styles/textWidth';
import { colors, radius, readableColumn, shadows, spacing } from '../../../styles/theme';

// Below this size, the button moves under the total.
const MIN_TOTAL_FONT_SIZE = 14;

/** Floats over the product grid with the document's running total. */
const OrderBar = ({ document, onReview }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const insets = useSafeAreaInsets();
  const total = format.amount(document.total);
  const saving =
    document.discountTotal > 0 && t('catalog.saved', { amount: format.amount(document.discountTotal) });

  return (
    <View style={[styles.overlay, { bottom: insets.bottom + spacing.card }]}>
      <View style={styles.bar}>
        <View style={[styles.totals, { flexBasis: estimateTextWidth(total, MIN_TOTAL_FONT_SIZE) }]}>
          <Text variant="caption" color="onPanelMuted" numberOfLines={3}>
            {format.join(t('common.productCount', { count: document.lineCount }), saving)}
          </Text>
          <FittedText variant="metric" color="onPanel">
            {total}
          </FittedText>
        </View>
        <Button
          variant="onPanel"
          label={t(`document.review.${document.type}`)}
          onPress={onReview}
          style={styles.button}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', start: spacing.gutter, end: spacing.gutter, pointerEvents: 'box-none' },
  bar: {
    ...readableColumn,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gap,
    paddingStart: spacing.gutter,
    borderRadius: radius.panel,
    backgroundColor: colors.panel,
    boxShadow: shadows.floating,
  },
  totals: { flexGrow: 1, flexShrink: 1 },
  button: { maxWidth: '55%', marginStart: 'auto' },
});

export default OrderBar;
