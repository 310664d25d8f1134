import { useTranslation } from 'react-i18next';
import SearchField from '../../../components/SearchField';
import CatalogChips from './CatalogChips';

/** `catalogFilter` is the result of useCatalogFilter. */
const CatalogToolbar = ({ catalogFilter, hasUsualOrder, hasChips = true }) => {
  const { t } = useTranslation();
  const { query, setQuery, filter, setFilter, categories, promotionsByProduct } = catalogFilter;

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('catalog.search')} />
      {hasChips && (
        <CatalogChips
          filter={filter}
          categories={categories}
          hasUsualOrder={hasUsualOrder}
          hasPromotions={promotionsByProduct.size > 0}
          onChange={setFilter}
        />
      )}
    </>
  );
};

export default CatalogToolbar;
