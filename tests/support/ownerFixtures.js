import { createFakeServer } from './fakeServer';
import { buildDocument, buildOutlet, buildPage, getDate, OWNER } from './fixtures';

/** 12:00 on a Wednesday in the company's zone. */
export const WEDNESDAY_NOON = new Date('2027-03-10T08:00:00Z');

export const buildReminder = ({ name = 'Black tea', ...fields } = {}) => ({
  productId: '1',
  ownerTaxId: OWNER.taxId,
  sku: `SKU-${fields.productId ?? 1}`,
  name: typeof name === 'string' ? { default: name } : name,
  unit: 'pack',
  avgIntervalDays: 7,
  lastDate: getDate(-5),
  lastQty: 12,
  nextDate: getDate(2),
  ...fields,
});

export const buildApprovedOrder = () =>
  buildDocument(
    {
      id: '0a1b2c3d-4e5f-4000-8000-000000000001',
      type: 'order',
      outletId: '1',
      lines: [{ productId: '1', qty: 4, unitPrice: 5, discount: 2, lineTotal: 18 }],
      subtotal: 20,
      discountTotal: 2,
      total: 18,
    },
    { status: 'approved', approvedAt: new Date().toISOString() },
  );

export const buildOtherRepOutlet = () =>
  buildOutlet({ id: '2', name: 'Kiosk', representative: { id: '2', name: 'Nigar', phone: '055 444 55 66' } });

export const createAccountServer = ({
  outlets = [buildOutlet()],
  dueItems = [],
  reminders = [],
  documents = [],
} = {}) => {
  const server = createFakeServer();
  server.on('GET /outlets', buildPage(outlets));
  server.on('GET /due-items', buildPage(dueItems));
  server.on('GET /reminders', buildPage(reminders));
  server.on('GET /documents', buildPage(documents));
  server.on('GET /documents/:id', (_, id) => documents.find((document) => document.id === id));
  return server;
};
