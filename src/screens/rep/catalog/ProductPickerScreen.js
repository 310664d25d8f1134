import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { getCustomerPrice } from '../../../domain/catalog';
import { priceReturnLine } from '../../../domain/pricing';
import { getReturnable } from '../../../domain/returnables';
import { useCustomer } from '../../../hooks/rep/useCustomers';
import { useDocument } from '../../../hooks/rep/useDocument';
import { useQuantitySetter } from '../../../hooks/rep/useQuantitySetter';
import { useReturnables } from '../../../hooks/rep/useReturnables';
import { useSnapshot } from '../../../hooks/rep/useSnapshot';
import CatalogToolbar from './CatalogToolbar';
import OrderBar from './OrderBar';
import ProductGrid from './ProductGrid';
import ProductTile from './ProductTile';
import { useCatalogFilter } from './useCatalogFilter';

/** The catalog, while adding to an order or a return. */
const ProductPickerScreen = ({ navigation, route }) => {
  const { documentId } = route.params;
  const { t } = useTranslation();
  const { company } = useWorkspace();
  const documentQuery = useDocument(documentId);
  const handleChangeQty = useQuantitySetter(documentId);
  const stock = useSnapshot((state) => state.stock);
  const pricesByList = useSnapshot((state) => state.pricesByList);

  const document = documentQuery.data;
  const customer = useCustomer(document?.outletId);
  const isReturn = document?.type === 'return';
  const returnables = useReturnables(document);
  const catalogFilter = useCatalogFilter({ usualOrder: customer?.usualOrder, returnables });

  const getTerms = (product) => {
    if (isReturn) {
      const returnable = getReturnable(returnables, product.id);
      const { lineTotal } = priceReturnLine({ qty: 1, currency: company.currency, ...returnable });
      return { price: lineTotal, returnableQty: returnable.returnableQty };
    }
    return {
      price: getCustomerPrice(product, customer, pricesByList),
      promotions: catalogFilter.promotionsByProduct.get(product.id),
      stockQty: stock[product.id],
    };
  };

  const linesByProduct = new Map(document?.lines.map((line) => [line.productId, line]));

  const renderProduct = (product) => (
    <ProductTile
      product={product}
      qty={linesByProduct.get(product.id)?.qty}
      onChangeQty={handleChangeQty}
      {...getTerms(product)}
    />
  );

  return (
    <Screen
      title={t(`document.new.${isReturn ? 'return' : 'order'}`)}
      subtitle={document?.outletName}
      toolbar={
        <CatalogToolbar
          catalogFilter={catalogFilter}
          hasUsualOrder={customer?.usualOrder.length > 0}
          hasChips={!isReturn}
        />
      }
    >
      <QueryView query={documentQuery}>
        {() => (
          <>
            <ProductGrid
              catalogFilter={catalogFilter}
              renderProduct={renderProduct}
              empty={
                isReturn ? (
                  <EmptyState
                    icon="arrow-undo-outline"
                    title={t('catalog.nothingReturnable')}
                    message={t('catalog.nothingReturnableHint')}
                  />
                ) : undefined
              }
            />
            {document.lineCount > 0 && (
              <OrderBar document={document} onReview={() => navigation.popTo('Document', { documentId })} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default ProductPickerScreen;
