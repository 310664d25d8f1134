import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';

const CatalogChips = ({ filter, categories, hasUsualOrder, hasPromotions, onChange }) => {
  const { t } = useTranslation();

  const renderChip = (label, kind, category) => (
    <Chip
      key={`${kind}/${category}`}
      label={label}
      isSelected={filter.kind === kind && filter.category === category}
      onPress={() => onChange({ kind, category })}
    />
  );

  return (
    <ChipRow>
      {renderChip(t('common.all'), 'all')}
      {hasUsualOrder && renderChip(t('catalog.usualOrder'), 'usual')}
      {hasPromotions && renderChip(t('catalog.promotions'), 'promotions')}
      {categories.map((category) => renderChip(category, 'category', category))}
    </ChipRow>
  );
};

export default memo(CatalogChips);
