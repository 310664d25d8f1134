import { filterByQuery, foldSearchText } from './search';

export const isCreditNote = (invoice) => invoice.type === 'credit_note';

/** The product's name in `language` if it has one, else the name as invoiced. */
export const getLineName = (line, language) => line.productName[language] ?? line.name;

export const searchByNumber = (invoices, query) =>
  filterByQuery(
    invoices.map((invoice) => ({ ...invoice, searchText: foldSearchText(invoice.number) })),
    query,
  );
