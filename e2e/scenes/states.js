// States that the sample data does not have, made by holding, refusing or rewriting responses.
const { pressFirstOutlet, pressRouteStop } = require('./steps');

const DATA_PATHS = /^\/(?!auth)/;
const LIST_FIELDS = ['items', 'route', 'customers', 'catalog', 'documents', 'payments', 'visits'];
const AMOUNT_FIELD_PATTERN = /(^price|^vat|^sales|^collections|balance|amount|total|limit|discount)$/i;
// Takes an outlet's debt in Iraqi dinars to 10 digits.
const AMOUNT_FACTOR = 2000;
const CLOSED_OUTLET = { active: false, balance: -120, dueItems: [], equipment: [], monthlyPurchases: [] };

const clearLists = (field, value) => (LIST_FIELDS.includes(field) ? [] : value);

const enlargeAmounts = (field, value) =>
  typeof value === 'number' && AMOUNT_FIELD_PATTERN.test(field) ? value * AMOUNT_FACTOR : value;

const ownerScenes = {
  'account-loading': async (app) => {
    await app.holdRequests(DATA_PATHS);
    await app.signIn('owner');
  },
  'account-error': async (app) => {
    await app.refuseRequests(DATA_PATHS, 500);
    await app.reload();
    await app.waitForText('common.loadFailed');
  },
  'account-empty': async (app) => {
    await app.rewriteResponses(DATA_PATHS, clearLists);
    await app.reload();
    await app.waitForText('account.empty');
  },
  'invoices-empty': (app) => app.openTab('invoices'),
  'schedule-empty': (app) => app.openTab('schedule'),
  'reminders-empty': (app) => app.openTab('reminders'),
  'representative-empty': (app) => app.openTab('representative'),
  crash: async (app) => {
    await app.rewriteResponses(/outlets/, (field, value) => (field === 'items' ? [null] : value));
    await app.reload();
    await app.waitForText('crash.title');
  },
};

const repScenes = {
  'first-download': async (app) => {
    await app.rewriteResponses(DATA_PATHS, clearLists);
    await app.holdRequests(/parts\/promotions/);
    await app.signIn('rep');
    await app.waitForText('freshness.downloading');
  },
  'route-empty': async (app) => {
    await app.rewriteResponses(DATA_PATHS, clearLists);
    await app.reload();
    await app.waitForText('route.empty');
  },
  'customers-empty': (app) => app.openTab('customers'),
  'catalog-empty': (app) => app.openTab('catalog'),
  'documents-empty': (app) => app.openTab('documents'),
  'reports-today-empty': async (app) => {
    await app.openTab('reports');
    await app.select('reports.view.today');
  },
  'reports-sales-empty': (app) => app.select('reports.view.sales'),
};

const closedOutletScenes = {
  'customer-card-closed': async (app) => {
    await app.rewriteResponses(/parts\/customers/, (field, value) => CLOSED_OUTLET[field] ?? value);
    await app.signIn('rep');
    await pressRouteStop(app, 0);
  },
  'equipment-empty': (app) => app.press('customerCard.equipment'),
};

const largeAmountScenes = {
  'large-account': async (app) => {
    await app.rewriteResponses(DATA_PATHS, enlargeAmounts);
    await app.signIn('owner');
  },
  'large-statement': pressFirstOutlet,
  'large-invoices': async (app) => {
    await app.press('common.back');
    await app.openTab('invoices');
  },
  'large-schedule': (app) => app.openTab('schedule'),
  'large-invoice': (app) => app.pressText('INV-'),
  'large-customers': async (app) => {
    await app.press('common.back', 'settings.title', 'settings.signOut', 'settings.signOut');
    await app.signIn('rep');
    await app.openTab('customers');
  },
  'large-reports': (app) => app.openTab('reports'),
  'large-documents': (app) => app.openTab('documents'),
  'large-customer-card': async (app) => {
    await app.openTab('route');
    await pressRouteStop(app, 0);
  },
  'large-order': (app) => app.pressRow('catalog.usualOrder'),
  'large-product-picker': async (app) => {
    await app.press('common.back', 'document.type.order', 'catalog.usualOrder');
  },
};

module.exports = [
  { name: 'owner states', scenes: ownerScenes },
  { name: 'representative states', scenes: repScenes },
  { name: 'closed outlet', scenes: closedOutletScenes },
  { name: 'large amounts', country: 'IQ', isLayoutOnly: true, scenes: largeAmountScenes },
];
