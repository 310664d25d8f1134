import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import NoResults from '../../../components/NoResults';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import SearchField from '../../../components/SearchField';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { sumOverdue } from '../../../domain/credit';
import { filterByQuery, foldSearchText } from '../../../domain/search';
import { useCustomers } from '../../../hooks/useCustomers';
import { useSnapshotQuery } from '../../../hooks/useSnapshot';
import { sortBy } from '../../../utils/collections';

const toSearchEntry = (customer) => {
  const { name, address, ownerName, ownerTaxId, code, phone } = customer;
  const searchText = foldSearchText([name, address, ownerName, ownerTaxId, code, phone].join('\n'));
  return { id: customer.id, customer, searchText };
};

/** A whole screen that lists and searches the customers. */
const CustomerList = ({ onSelect, ...screenProps }) => {
  const { t } = useTranslation();
  const { format, today } = useWorkspace();
  const snapshotQuery = useSnapshotQuery();
  const customers = useCustomers();
  const [query, setQuery] = useState('');
  const entries = useMemo(
    () => sortBy(customers.map(toSearchEntry), (entry) => entry.searchText),
    [customers],
  );

  const renderCustomer = ({ customer }) => {
    const overdueAmount = sumOverdue(customer.dueItems, today);
    const creditCaption = customer.balance < 0 ? t('common.inCredit') : null;
    return (
      <ListRow
        icon="storefront-outline"
        iconTone={customer.active ? 'primary' : 'neutral'}
        title={customer.name}
        subtitle={format.join(!customer.active && t('customers.closed'), customer.address ?? customer.code)}
        value={format.amount(Math.abs(customer.balance))}
        valueColor={customer.balance < 0 ? 'success' : 'text'}
        valueCaption={
          overdueAmount > 0
            ? t('common.amountOverdue', { amount: format.amount(overdueAmount) })
            : creditCaption
        }
        valueCaptionColor={overdueAmount > 0 ? 'danger' : 'success'}
        onPress={() => onSelect(customer)}
      />
    );
  };

  return (
    <Screen
      {...screenProps}
      toolbar={<SearchField value={query} onChangeText={setQuery} placeholder={t('customers.search')} />}
    >
      <QueryView query={snapshotQuery}>
        {() => (
          <CardList
            sections={[{ key: 'customers', items: filterByQuery(entries, query) }]}
            renderItem={renderCustomer}
            minColumnWidth={340}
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
