const { setOffline } = require('../support/actions');
const { addProduct, pressCustomer } = require('./steps');

// See the sample data in dev/README.md.
const SKUS = { percentOff: '1012', freeUnits: '2022', lowStock: '1053', noStock: '1043' };

const scenes = {
  customers: async (app) => {
    await app.signIn('rep');
    await app.openTab('customers');
  },
  'customers-no-results': (app) => app.search('zzz'),
  catalog: async (app) => {
    await app.search('');
    await app.openTab('catalog');
  },
  'customer-picker': (app) => app.press('document.new.order'),
  'product-picker': async (app) => {
    await pressCustomer(app);
    await addProduct(app, SKUS.percentOff, 4);
    await addProduct(app, SKUS.freeUnits, 11);
    await addProduct(app, SKUS.lowStock, 24);
    await app.search('');
    await app.press('catalog.promotions');
  },
  'product-picker-no-results': (app) => app.search('zzz'),
  'order-draft': (app) => app.press('document.review.order'),
  'order-offline': async (app) => {
    await setOffline(app.page, true);
    await app.press('document.send');
  },
  'order-adjusted': async (app) => {
    await app.press('common.ok');
    await setOffline(app.page, false);
    await app.press('document.send');
    await app.waitForText('document.hint.adjusted');
  },
  'order-approved': (app) => app.press('document.approve'),
  'order-rejected': async (app) => {
    await app.press('common.done', 'document.new.order');
    await pressCustomer(app, 'C002');
    await addProduct(app, SKUS.noStock, 2);
    await app.press('document.review.order', 'document.send');
    await app.waitForText('document.rejection.no_lines');
  },
  'return-picker': async (app) => {
    await app.press('common.done');
    await app.openTab('customers');
    await pressCustomer(app);
    await app.press('document.type.return');
    await app.pressCaption('catalog.add');
  },
  'return-draft': (app) => app.press('document.review.return'),
  'return-discard': (app) => app.press('document.discard'),
  'usual-order': async (app) => {
    await app.press('common.cancel', 'document.saveDraft');
    await app.pressRow('catalog.usualOrder');
  },
  'route-drafts': async (app) => {
    await app.press('document.saveDraft', 'common.back');
    await app.openTab('route');
  },
  'route-send-results': async (app) => {
    await app.press('unsentDrafts.sendAll');
    await app.waitForText('unsentDrafts.results');
  },
  documents: async (app) => {
    await app.press('unsentDrafts.review', 'common.all');
  },
  'document-confirmed': (app) => app.pressRow('document.status.confirmed'),
  'documents-no-results': (app) => app.press('common.back', 'documents.group.draft'),
  'reports-month': (app) => app.openTab('reports'),
  'reports-month-scrolled': (app) => app.scrollToEnd(),
  'reports-sales': (app) => app.select('reports.view.sales'),
  'reports-approved': (app) => app.press('reports.list.documents'),
  'statement-picker': (app) => app.pressRow('reports.statementHint'),
};

module.exports = [{ name: 'selling', scenes }];
