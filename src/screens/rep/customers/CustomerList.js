import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import NoResults from '../../../components/NoResults';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import SearchField from '../../../components/SearchField';
import { buildSearchIndex, filterByQuery } from '../../../domain/search';
import { useCustomers } from '../../../hooks/rep/useCustomers';
import { useSnapshotQuery } from '../../../hooks/rep/useSnapshot';
import { getIndexKey, useStagedItems } from '../../../hooks/useStagedItems';
import CustomerRow from './CustomerRow';

const FIRST_SCREEN_ROW_COUNT = 10;

const getSearchText = ({ name, address, ownerName, ownerTaxId, code, phone }) =>
  [name, address, ownerName, ownerTaxId, code, phone].join('\n');

/** A whole screen that lists and searches the customers. */
const CustomerList = ({ onSelect, ...screenProps }) => {
  const { t } = useTranslation();
  const snapshotQuery = useSnapshotQuery();
  const customers = useCustomers();
  const [query, setQuery] = useState('');
  const entries = useMemo(() => buildSearchIndex(customers, getSearchText), [customers]);
  const matchingEntries = useMemo(() => filterByQuery(entries, query), [entries, query]);
  const items = useStagedItems(matchingEntries, FIRST_SCREEN_ROW_COUNT);

  return (
    <Screen
      {...screenProps}
      toolbar={<SearchField value={query} onChangeText={setQuery} placeholder={t('customers.search')} />}
    >
      <QueryView query={snapshotQuery}>
        {() => (
          <CardList
            sections={[{ key: 'customers', items }]}
            getKey={getIndexKey}
            renderItem={({ item }) => <CustomerRow customer={item} onSelect={onSelect} />}
            hasColumns
            onRefresh={snapshotQuery.reload}
            empty={
              entries.length > 0 ? (
                <NoResults onClear={() => setQuery('')} />
              ) : (
                <EmptyState
                  icon="storefront-outline"
                  title={t('customers.empty')}
                  message={t('customers.emptyHint')}
                />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default CustomerList;
