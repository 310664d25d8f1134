const { setOffline } = require('../support/actions');
const { pressRouteStop } = require('./steps');

const scenes = {
  route: (app) => app.signIn('rep'),
  'outbox-empty': (app) => app.press('syncBadge.label'),
  'route-skip': (app) => app.press('common.back', 'skip.action', 'skip.reasons.closed'),
  'customer-card': async (app) => {
    await app.press('common.close');
    await pressRouteStop(app, 0);
  },
  'customer-card-scrolled': (app) => app.scrollToEnd(),
  'payment-without-visit': (app) => app.press('customerCard.cash'),
  'payment-invalid': async (app) => {
    await app.press('visit.start');
    await app.fill('cashPayment.amount', '1.234');
    await app.press('cashPayment.record');
  },
  payment: (app) => app.press('cashPayment.overdue'),
  'payment-leave': (app) => app.press('common.back'),
  'payment-confirmation': (app) => app.press('common.cancel', 'cashPayment.recordAmount'),
  receipt: async (app) => {
    await app.press('cashPayment.confirm');
    await app.waitForText('syncState.synced');
  },
  'receipt-pdf': (app) => app.press('receipt.share'),
  'equipment-unfinished': (app) =>
    app.press('common.done', 'customerCard.equipment', 'equipment.takePhotoOf', 'common.back'),
  equipment: async (app) => {
    await app.press('common.cancel');
    await app.select('equipment.condition.ok');
    await app.waitForText('equipment.checkedToday');
  },
  'equipment-camera-denied': async (app) => {
    await app.denyPermission('camera');
    await app.press('equipment.takePhotoOf');
  },
  'customer-card-flagged-visit': async (app) => {
    await app.press('common.cancel', 'common.back');
    await app.pressRow('visit.close');
    await app.press('common.back', 'skip.action', 'skip.reasons.closed', 'skip.submit');
    await app.denyPermission('location');
    await pressRouteStop(app, 2);
    await app.press('visit.start');
  },
  'route-in-progress': (app) => app.press('common.back'),
  'receipt-failed': async (app) => {
    await pressRouteStop(app, 2);
    await app.refuseRequests(/payments/, 422, { code: 'cash_cap_exceeded' });
    await app.press('customerCard.cash');
    await app.fill('cashPayment.amount', '250');
    await app.press('cashPayment.recordAmount', 'cashPayment.confirm');
    await app.waitForText('receipt.failedHint');
  },
  'route-not-sent': (app) => app.press('common.done', 'common.back'),
  'visit-switch': async (app) => {
    await setOffline(app.page, true);
    await pressRouteStop(app, 3);
    await app.press('visit.start');
  },
  'route-offline': (app) => app.press('visit.switch', 'common.back'),
  outbox: (app) => app.press('syncBadge.label'),
  'reports-today': async (app) => {
    await app.press('common.back');
    await app.openTab('reports');
    await app.select('reports.view.today');
  },
  'reports-today-pdf': (app) => app.press('reports.shareToday'),
  'reports-offline': (app) => app.select('reports.view.sales'),
};

module.exports = [{ name: 'field work', scenes }];
