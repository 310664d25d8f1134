import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CardList from '../../../components/CardList';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import DocumentRow from '../../../components/documents/DocumentRow';
import EmptyState from '../../../components/EmptyState';
import InvoiceRow from '../../../components/InvoiceRow';
import QueryView from '../../../components/QueryView';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { readableColumn, spacing } from '../../../styles/theme';
import StatementLink from './StatementLink';

const LISTS = {
  invoices: { path: '/invoices', parameters: { type: 'invoice' } },
  documents: { path: '/documents', parameters: { status: 'approved' } },
  creditNotes: { path: '/invoices', parameters: { type: 'credit_note' } },
};

const SalesHistory = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [listName, setListName] = useState('invoices');
  const { path, parameters } = LISTS[listName];
  const query = usePagedQuery(['salesHistory', listName], path, parameters);
  const isDocumentList = listName === 'documents';

  const renderDocument = (document) => (
    <DocumentRow
      document={document}
      onPress={() => navigation.navigate('Document', { documentId: document.id })}
    />
  );

  const renderInvoice = (invoice) => (
    <InvoiceRow invoice={invoice} onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })} />
  );

  return (
    <>
      <View style={styles.filters}>
        <ChipRow>
          {Object.keys(LISTS).map((name) => (
            <Chip
              key={name}
              label={t(`reports.list.${name}`)}
              isSelected={name === listName}
              onPress={() => setListName(name)}
            />
          ))}
        </ChipRow>
      </View>
      <QueryView query={query}>
        {({ items }) => (
          <CardList
            key={listName}
            hasColumns
            isSeparated={!isDocumentList}
            header={<StatementLink />}
            sections={[{ key: listName, items }]}
            renderItem={isDocumentList ? renderDocument : renderInvoice}
            paging={query}
            onRefresh={query.reload}
            empty={
              <EmptyState
                icon={isDocumentList ? 'document-text-outline' : 'receipt-outline'}
                title={t(`reports.empty.${listName}`)}
                message={t(`reports.emptyHint.${listName}`)}
              />
            }
          />
        )}
      </QueryView>
    </>
  );
};

const styles = StyleSheet.create({
  filters: {
    ...readableColumn,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    paddingBottom: spacing.xs,
  },
});

export default SalesHistory;
