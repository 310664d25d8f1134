import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';

/** A search or filter that matches nothing. */
const NoResults = ({ message, onClear }) => {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('common.noResults')}
      message={message ?? t('common.noResultsHint')}
      actionLabel={t('common.showAll')}
      onAction={onClear}
    />
  );
};

export default NoResults;
