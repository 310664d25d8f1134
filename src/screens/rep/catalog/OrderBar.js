import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../../components/Button';
import FittedText from '../../../components/FittedText';
import Text from '../../../components/Text';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { colors, radius, readableColumn, shadows, spacing } from '../../../styles/theme';

/** Floats over the product grid with the document's running total. */
const OrderBar = ({ document, onReview }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const insets = useSafeAreaInsets();
  const saving =
    document.discountTotal > 0 && t('catalog.saved', { amount: format.amount(document.discountTotal) });

  return (
    <View style={[styles.overlay, { bottom: insets.bottom + spacing.card }]}>
      <View style={styles.bar}>
        <View style={styles.totals}>
          <Text variant="caption" color="onPanelMuted" numberOfLines={2}>
            {format.join(t('common.productCount', { count: document.lineCount }), saving)}
          </Text>
          <FittedText variant="metric" color="onPanel">
            {format.amount(document.total)}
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
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gap,
    paddingStart: spacing.gutter,
    borderRadius: radius.panel,
    backgroundColor: colors.panel,
    boxShadow: shadows.floating,
  },
  totals: { flex: 1 },
  button: { maxWidth: '55%' },
});

export default OrderBar;
