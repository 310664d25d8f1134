import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import InvoiceRow from '../../../components/InvoiceRow';
import NoResults from '../../../components/NoResults';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import SearchField from '../../../components/SearchField';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { isCreditNote } from '../../../domain/invoices';
import { ALL_DATES } from '../../../domain/periods';
import { buildMonthSections } from '../../ledger/buildMonthSections';
import InvoiceFilters from './InvoiceFilters';
import { useInvoiceList } from './useInvoiceList';

const DEFAULT_FILTERS = { type: 'invoice', outletId: null, period: ALL_DATES };

const InvoicesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [searchText, setSearchText] = useState('');
  const query = useInvoiceList(filters, searchText);
  const isFiltered =
    searchText.trim() !== '' || filters.outletId !== null || filters.period.preset !== ALL_DATES.preset;

  const handleClear = () => {
    setFilters(DEFAULT_FILTERS);
    setSearchText('');
  };

  const renderEmptyState = () => {
    if (isFiltered) return <NoResults onClear={handleClear} />;
    return isCreditNote(filters) ? (
      <EmptyState
        icon="arrow-undo-outline"
        title={t('invoices.noCreditNotes')}
        message={t('invoices.noCreditNotesHint')}
      />
    ) : (
      <EmptyState icon="receipt-outline" title={t('invoices.empty')} message={t('invoices.emptyHint')} />
    );
  };

  return (
    <Screen
      isTab
      title={t('tabs.invoices')}
      toolbar={
        <>
          <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('invoices.search')} />
          <InvoiceFilters filters={filters} onChange={setFilters} />
        </>
      }
    >
      <QueryView query={query}>
        {(page) => (
          <CardList
            // Another filter or search starts at the top of its list.
            key={JSON.stringify([filters, query.appliedSearch])}
            isSeparated
            hasColumns
            header={query.isLocalSearch && <Banner icon="search" message={t('invoices.offlineSearch')} />}
            sections={buildMonthSections(page.items, format)}
            renderItem={(invoice) => (
              <InvoiceRow
                invoice={invoice}
                onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
              />
            )}
            empty={renderEmptyState()}
            paging={query}
            onRefresh={query.reload}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default InvoicesScreen;
