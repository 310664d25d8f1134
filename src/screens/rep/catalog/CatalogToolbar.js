import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import SearchField from '../../../components/SearchField';

/** `catalogFilter` is the result of useCatalogFilter. */
const CatalogToolbar = ({ catalogFilter, hasUsualOrder, hasChips = true }) => {
  const { t } = useTranslation();
  const { query, setQuery, filter, setFilter, categories, promotionsByProduct } = catalogFilter;

  const renderChip = (label, kind, category) => (
    <Chip
      key={`${kind}/${category}`}
      label={label}
      isSelected={filter.kind === kind && filter.category === category}
      onPress={() => setFilter({ kind, category })}
    />
  );

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('catalog.search')} />
      {hasChips && (
        <ChipRow>
          {renderChip(t('common.all'), 'all')}
          {hasUsualOrder && renderChip(t('catalog.usualOrder'), 'usual')}
          {promotionsByProduct.size > 0 && renderChip(t('catalog.promotions'), 'promotions')}
          {categories.map((category) => renderChip(category, 'category', category))}
        </ChipRow>
      )}
    </>
  );
};

export default CatalogToolbar;
