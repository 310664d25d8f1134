/** Builders of the server's records. Any field can be overridden. */
import { addDays, getToday } from '../../src/domain/calendar';

export const COMPANY = {
  id: 'supplier',
  name: 'Supplier',
  country: 'AZ',
  currency: 'AZN',
  vatRate: 18,
  taxId: '1300000001',
  address: 'Bakı',
  utcOffsetMinutes: 240,
  firstWeekday: 1,
};

const USER_DEFAULTS = { phone: '', locale: 'en', companyId: COMPANY.id, taxId: null, repId: null };

export const OWNER = {
  ...USER_DEFAULTS,
  id: '1',
  role: 'owner',
  login: '0100000001',
  taxId: '0100000001',
  displayName: 'Owner',
};
export const REP = { ...USER_DEFAULTS, id: '2', role: 'rep', login: 'rep', repId: '1', displayName: 'Rep' };
export const OTHER_REP = { ...REP, id: '3', login: 'other', repId: '2', displayName: 'Other rep' };

/** The company's date, `dayCount` days from today. */
export const getDate = (dayCount = 0) => addDays(getToday(COMPANY), dayCount);

export const buildPage = (items, fields) => ({ items, nextCursor: null, ...fields });

export const buildProduct = ({ name = 'Black tea', ...fields } = {}) => ({
  id: '1',
  sku: `SKU-${fields.id ?? 1}`,
  name: typeof name === 'string' ? { default: name } : name,
  unit: 'pack',
  unitsPerCase: 1,
  category: null,
  price: 5,
  stockHint: 1000,
  active: true,
  ...fields,
});

export const buildPromotion = (fields) => ({
  id: '1',
  productIds: ['1'],
  type: 'percent',
  value: 0,
  buyQty: null,
  freeQty: null,
  startsAt: getDate(-1),
  endsAt: getDate(1),
  ...fields,
});

const OUTLET_DEFAULTS = {
  id: '1',
  code: 'C1',
  ownerTaxId: OWNER.taxId,
  ownerName: 'Owner',
  name: 'Corner shop',
  phone: '+994501112233',
  address: 'Nizami küç. 1',
  lat: 40.4,
  lng: 49.85,
  repId: REP.repId,
  balance: 0,
  creditLimit: 1000,
  active: true,
  lastPayment: null,
};

export const buildOutlet = (fields) => ({
  ...OUTLET_DEFAULTS,
  representative: { id: REP.repId, name: 'Rep', phone: '+994502223344' },
  ...fields,
});

export const buildCustomer = (fields) => ({
  ...OUTLET_DEFAULTS,
  priceList: null,
  dueItems: [],
  monthlyPurchases: [],
  usualOrder: [],
  returnables: {},
  equipment: [],
  recordedReceipts: [],
  ...fields,
});

export const buildDueItem = (fields) => ({
  id: '1',
  outletId: '1',
  invoiceId: '1',
  invoiceNumber: 'INV-1',
  dueDate: getDate(),
  amount: 100,
  remainingAmount: 100,
  paid: false,
  ...fields,
});

/** The server's confirmation of `request`, the body of POST /documents. */
export const buildDocument = (request, fields) => ({
  ...request,
  outletName: 'Corner shop',
  status: 'confirmed',
  rejectionReason: null,
  lineCount: request.lines.length,
  overCreditLimit: false,
  sentAt: new Date().toISOString(),
  approvedAt: null,
  invoiceNumbers: [],
  lines: request.lines.map((line) => ({
    sku: 'SKU-1',
    name: { default: 'Black tea' },
    unit: 'pack',
    freeQty: 0,
    ...line,
  })),
  adjustments: [],
  serverNote: null,
  ...fields,
});
