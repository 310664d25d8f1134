import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_QTY } from '../../config/limits';
import { useWorkspace } from '../../context/WorkspaceContext';
import { addAmounts } from '../../domain/money';
import { describeCases } from '../../i18n/describeCases';
import { keepSizeTogether } from '../../i18n/keepSizeTogether';
import { spacing } from '../../styles/theme';
import Badge from '../Badge';
import SplitLine from '../SplitLine';
import Text from '../Text';
import AddCaseButton from './AddCaseButton';
import AdjustmentBadge from './AdjustmentBadge';
import PromotionBadge from './PromotionBadge';
import Stepper from './Stepper';

/** A line of a draft or of the server's document. Without `onChangeQty` it is read-only. */
const DocumentLineRow = ({ line, adjustment, unitsPerCase = 1, maxQty = MAX_QTY, onChangeQty }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const name = line.name ? format.productName(line.name) : t('document.unknownProduct');
  const priceTerms = { price: format.amount(line.unitPrice), unit: format.unit(line.unit), qty: line.qty };
  const previousTotal = adjustment?.old.lineTotal ?? addAmounts(line.lineTotal, line.discount);

  const handleChange = (qty) => onChangeQty(line.productId, qty);

  const renderDiscountBadge = () => {
    if (line.freeQty > 0) {
      const label = t('document.paidAndFree', { paidQty: line.qty - line.freeQty, freeQty: line.freeQty });
      return <Badge tone="success" icon="gift" label={label} />;
    }
    if (line.promotion) return <PromotionBadge promotion={line.promotion} />;
    return (
      line.discount > 0 && <Badge tone="success" icon="pricetag" label={format.amount(-line.discount)} />
    );
  };

  return (
    <View style={styles.row}>
      <View>
        <SplitLine end={<Text variant="amount">{format.amount(line.lineTotal)}</Text>}>
          <Text variant="bodyStrong">{keepSizeTogether(name)}</Text>
        </SplitLine>
        <SplitLine
          isTopAligned
          end={
            previousTotal !== line.lineTotal && (
              <Text variant="caption" color="secondary" style={styles.previousTotal}>
                {format.amount(previousTotal)}
              </Text>
            )
          }
        >
          <Text variant="caption" color="secondary">
            {format.join(
              onChangeQty ? t('document.pricePerUnit', priceTerms) : t('document.qtyAtPrice', priceTerms),
              describeCases(line.qty, unitsPerCase, t),
            )}
          </Text>
        </SplitLine>
      </View>
      <View style={styles.controls}>
        <View style={styles.notes}>
          {adjustment && <AdjustmentBadge adjustment={adjustment} />}
          {renderDiscountBadge()}
          {onChangeQty && maxQty < MAX_QTY && (
            <Badge
              tone={line.qty > maxQty ? 'danger' : 'neutral'}
              label={t('document.returnLimit', { qty: maxQty })}
            />
          )}
          {line.unitsToNextFree > 0 && (
            <Text variant="caption" color="secondary">
              {t(line.freeQty > 0 ? 'document.moreForNextFree' : 'document.moreForFirstFree', {
                qty: line.unitsToNextFree,
              })}
            </Text>
          )}
        </View>
        {onChangeQty && (
          <View style={styles.quantity}>
            <AddCaseButton
              name={name}
              unitsPerCase={unitsPerCase}
              qty={line.qty}
              max={maxQty}
              onChange={handleChange}
            />
            <Stepper
              name={name}
              value={line.qty}
              max={maxQty}
              onChange={handleChange}
              style={styles.stepper}
            />
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.card, paddingVertical: spacing.gap },
  previousTotal: { textDecorationLine: 'line-through' },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  notes: { maxWidth: '100%', alignItems: 'flex-start', gap: spacing.xs },
  quantity: { flexDirection: 'row', gap: spacing.sm, marginStart: 'auto' },
  stepper: { width: 132 },
});

export default memo(DocumentLineRow);
