import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import { useSnapshot, useSnapshotQuery } from '../../../hooks/rep/useSnapshot';
import CatalogToolbar from './CatalogToolbar';
import ProductGrid from './ProductGrid';
import ProductTile from './ProductTile';
import { useCatalogFilter } from './useCatalogFilter';

const CatalogScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const catalogQuery = useSnapshotQuery('hasCatalog');
  const stock = useSnapshot((state) => state.stock);
  const catalogFilter = useCatalogFilter({});
  const productCount = catalogFilter.offeredEntries.length;

  const renderProduct = (product) => (
    <ProductTile
      product={product}
      price={product.price}
      promotions={catalogFilter.promotionsByProduct.get(product.id)}
      stockQty={stock[product.id]}
    />
  );

  return (
    <Screen
      isTab
      title={t('tabs.catalog')}
      subtitle={productCount > 0 && t('common.productCount', { count: productCount })}
      toolbar={<CatalogToolbar catalogFilter={catalogFilter} />}
      footer={
        productCount > 0 && (
          <Button
            icon="cart-outline"
            label={t('document.new.order')}
            onPress={() => navigation.navigate('CustomerPicker')}
          />
        )
      }
    >
      <QueryView query={catalogQuery}>
        {() => <ProductGrid catalogFilter={catalogFilter} renderProduct={renderProduct} />}
      </QueryView>
    </Screen>
  );
};

export default CatalogScreen;
