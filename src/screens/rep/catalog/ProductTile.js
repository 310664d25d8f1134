import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import AddCaseButton from '../../../components/documents/AddCaseButton';
import PromotionBadge from '../../../components/documents/PromotionBadge';
import Stepper from '../../../components/documents/Stepper';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { MAX_QTY } from '../../../config/limits';
import { useDevice } from '../../../context/ServicesContext';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { describeCases } from '../../../i18n/describeCases';
import { keepSizeTogether } from '../../../i18n/keepSizeTogether';
import { colors, radius, sizes, spacing } from '../../../styles/theme';

const LOW_STOCK_QTY = 24;

/** An order's tile has `stockQty`, and a return's has `returnableQty`. Without `onChangeQty` it only shows. */
const ProductTile = ({ product, price, promotions = [], stockQty, returnableQty, qty = 0, onChangeQty }) => {
  const { t, format } = useWorkspace();
  const { haptics } = useDevice();
  const name = format.productName(product.name);
  const max = returnableQty ?? MAX_QTY;
  const isStockLow = stockQty <= LOW_STOCK_QTY || stockQty < qty;
  const packaging =
    describeCases(qty, product.unitsPerCase, t) ??
    (product.unitsPerCase > 1 && t('catalog.perCase', { qty: product.unitsPerCase }));

  const handleChange = (newQty) => onChangeQty(product.id, newQty);

  const handleAdd = () => {
    haptics.playTap();
    handleChange(1);
  };

  const renderStatusBadge = () => {
    if (returnableQty)
      return <Badge tone="warning" label={t('document.returnLimit', { qty: returnableQty })} />;
    if (stockQty <= 0) return <Badge tone="danger" label={t('catalog.outOfStock')} />;
    if (isStockLow) return <Badge tone="warning" label={t('catalog.stockLeft', { qty: stockQty })} />;
    return (
      promotions.length === 0 && (
        <Badge label={product.category ?? format.code(product.sku)} numberOfLines={1} />
      )
    );
  };

  return (
    <Card variant={qty > 0 ? 'active' : undefined} style={styles.tile}>
      <View style={styles.badges}>
        {promotions.map((promotion) => (
          <PromotionBadge key={promotion.id} promotion={promotion} />
        ))}
        {renderStatusBadge()}
      </View>
      <Text variant="bodyStrong" numberOfLines={3} style={styles.name}>
        {keepSizeTogether(name)}
      </Text>
      <Text variant="caption" color="secondary">
        {format.join(format.unit(product.unit), packaging)}
      </Text>
      <View style={[styles.priceRow, onChangeQty && styles.priceRowWithButton]}>
        <Text variant="amount" color="primary" style={onChangeQty && styles.priceBesideButton}>
          {format.amount(price)}
        </Text>
        {onChangeQty && (
          <AddCaseButton
            name={name}
            unitsPerCase={product.unitsPerCase}
            qty={qty}
            max={max}
            onChange={handleChange}
          />
        )}
      </View>
      {onChangeQty && qty > 0 && (
        <Stepper key={product.id} name={name} value={qty} max={max} onChange={handleChange} />
      )}
      {onChangeQty && qty === 0 && (
        <Touchable
          aria-label={t('catalog.addProduct', { name })}
          onPress={handleAdd}
          style={styles.addButton}
        >
          <Icon name="add" size={18} color="text" />
          <Text variant="bodyStrong">{t('catalog.add')}</Text>
        </Touchable>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.xs, padding: spacing.gap },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  name: { flexGrow: 1 },
  priceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  priceRowWithButton: {
    alignContent: 'center',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.gap,
    marginBottom: -spacing.xs,
  },
  // Offsets the row's negative margin when a long price pushes the case button to the next line.
  priceBesideButton: { marginVertical: 10 },
  addButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.grey,
  },
});

export default memo(ProductTile);
