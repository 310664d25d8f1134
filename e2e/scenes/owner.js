const { setOffline } = require('../support/actions');
const { pressFirstOutlet } = require('./steps');

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;

const scenes = {
  account: (app) => app.signIn('owner'),
  'account-scrolled': (app) => app.scrollToEnd(),
  'approved-document': (app) => app.pressRow('document.invoiced'),
  payments: async (app) => {
    await app.press('common.back');
    await app.pressRow('account.lastPayment');
  },
  statement: async (app) => {
    await app.press('common.back');
    await pressFirstOutlet(app);
  },
  'statement-pdf': (app) => app.press('common.share'),
  'statement-dates': (app) => app.press('period.title'),
  invoices: async (app) => {
    await app.press('common.close', 'common.back');
    await app.openTab('invoices');
  },
  'invoices-outlet-choice': (app) => app.press('invoices.allOutlets'),
  'invoices-period-choice': (app) => app.press('common.close', 'period.preset.all'),
  'credit-notes': (app) => app.press('common.close', 'invoices.creditNotes'),
  'credit-note': (app) => app.pressText('CN-'),
  'invoices-no-results': async (app) => {
    await app.press('common.back');
    await app.search('zzz');
    await app.waitForText('common.noResults');
  },
  schedule: async (app) => {
    await app.press('common.showAll');
    await app.openTab('schedule');
  },
  invoice: (app) => app.pressRow('schedule.daysOverdue'),
  'invoice-scrolled': (app) => app.scrollToEnd(),
  'invoice-pdf': (app) => app.press('common.share'),
  reminders: async (app) => {
    await app.press('common.back');
    await app.openTab('reminders');
    await app.page.getByRole('switch').first().check();
  },
  'reminders-denied': async (app) => {
    await app.denyPermission('notifications');
    await app.page.getByRole('switch').nth(1).click();
    await app.waitForText('reminders.permissionTitle');
  },
  representative: async (app) => {
    await app.press('common.cancel');
    await app.openTab('representative');
  },
  'representative-message': (app) => app.press('representative.message'),
  'account-offline': async (app) => {
    await app.press('common.close');
    await setOffline(app.page, true);
    await app.openTab('account');
  },
  'invoices-offline-search': async (app) => {
    await app.openTab('invoices');
    await app.search('INV');
    await app.waitForText('invoices.offlineSearch');
  },
  'account-outdated': async (app) => {
    await app.page.clock.setFixedTime(Date.now() + TWO_DAYS_MS);
    await app.reload();
    await app.waitForText('freshness.outdated');
  },
};

module.exports = [{ name: 'owner', scenes }];
