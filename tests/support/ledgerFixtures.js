/** Builders of invoices and ledger entries, and a server that lists them. */
import { createFakeServer } from './fakeServer';
import { buildOutlet, buildPage, getDate } from './fixtures';

export const buildInvoiceLine = ({ name = 'Black tea', ...fields } = {}) => ({
  productId: '1',
  sku: 'SKU-1',
  name,
  productName: { default: name },
  qty: 2,
  unit: 'pack',
  price: 59,
  discount: 0,
  lineTotal: 118,
  vatRate: 18,
  vat: 18,
  ...fields,
});

/** Has the fields of both the summary and the detail. */
export const buildInvoice = ({ id = '1', lines = [buildInvoiceLine()], ...fields } = {}) => ({
  id,
  type: 'invoice',
  number: `INV-${id}`,
  outletId: '1',
  outletName: 'Corner shop',
  outletAddress: 'Nizami küç. 1',
  ownerTaxId: '0100000001',
  date: getDate(-1),
  dueDate: getDate(13),
  subtotal: 118,
  discountTotal: 0,
  total: 118,
  vat: 18,
  status: 'open',
  remainingAmount: 118,
  lineCount: lines.length,
  productNames: lines.slice(0, 2).map((line) => line.productName),
  lines,
  ...fields,
});

export const buildLedgerEntry = (fields) => ({
  id: '1',
  outletId: '1',
  outletName: 'Corner shop',
  date: getDate(-1),
  type: 'purchase',
  amount: 100,
  runningBalance: 100,
  invoiceId: null,
  reference: '',
  note: '',
  isCash: false,
  ...fields,
});

const buildFilteredPage = (records, { type, outletId, from, to, limit, cursor = 0 }, fields) => {
  const matches = records
    .filter((record) => (!type || record.type === type) && (!outletId || record.outletId === outletId))
    .filter((record) => (!from || record.date >= from) && (!to || record.date <= to));
  const endIndex = Number(cursor) + Number(limit);
  const nextCursor = endIndex < matches.length ? String(endIndex) : null;
  return buildPage(matches.slice(Number(cursor), endIndex), { nextCursor, ...fields });
};

/** `invoices` and `entries` are newest first. */
export const createLedgerServer = ({
  invoices = [],
  entries = [],
  outlets = [buildOutlet()],
  openingBalance = 0,
  closingBalance = 0,
} = {}) => {
  const server = createFakeServer();
  server.on('GET /outlets', buildPage(outlets));
  server.on('GET /invoices', ({ query: { query = '', ...filters } }) => {
    const matches = invoices.filter(({ number, lines }) =>
      [number, ...lines.map((line) => line.name)].some((text) => text.includes(query)),
    );
    return buildFilteredPage(matches, filters);
  });
  server.on('GET /invoices/:id', (_, id) => invoices.find((invoice) => invoice.id === id));
  server.on('GET /ledger', ({ query }) =>
    buildFilteredPage(entries, query, { openingBalance, closingBalance }),
  );
  return server;
};

/** Returns `{ html, fileName }`. */
export const getSharedPdf = (device) => device.pdf.share.mock.lastCall[0];

/** The values of the PDF's `<bdi>` elements in order, without direction marks. */
export const listPdfValues = ({ html }) =>
  [...html.matchAll(/<bdi>(.*?)<\/bdi>/g)].map(([, value]) => value.replace(/[\u200f\u2066-\u2069]/g, ''));
