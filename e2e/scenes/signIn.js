const { setOffline } = require('../support/actions');

const SUPPLIERS = [
  { id: 'abseron', name: 'Abşeron Ərzaq MMC' },
  { id: 'dijla', name: 'شركة دجلة للمواد الغذائية' },
];

const scenes = {
  'sign-in': (app) => app.waitForText('signIn.ownerHelp'),
  'sign-in-incomplete': (app) => app.press('signIn.submit'),
  'sign-in-supplier-choice': async (app) => {
    await app.refuseRequests(/login/, 409, { code: 'supplier_choice_required', suppliers: SUPPLIERS });
    await app.submitSignIn(app.accounts.owner);
    await app.waitForText('signIn.chooseSupplier');
  },
  'sign-in-refused': async (app) => {
    await app.press('common.close');
    await app.clearStubs();
    await app.submitSignIn({ ...app.accounts.rep, password: 'wrong password' });
  },
  'sign-in-offline': async (app) => {
    await setOffline(app.page, true);
    await app.press('signIn.submit');
  },
  settings: async (app) => {
    await setOffline(app.page, false);
    await app.signIn('rep');
    await app.press('settings.title');
  },
  'settings-language': (app) => app.pressRow('settings.language'),
  'settings-synced': async (app) => {
    await app.press('common.close');
    await app.pressRow('settings.forceSyncRepHint');
    await app.waitForText('settings.synced');
  },
  'settings-sign-out': (app) => app.press('common.ok', 'settings.signOut'),
  'change-password': async (app) => {
    await app.press('common.cancel', 'password.title');
    await app.fill('password.new', 'a new password');
    await app.press('password.submit');
  },
  'sign-in-session-ended': async (app) => {
    await app.refuseRequests(/./, 401, { code: 'unauthenticated' });
    await app.reload();
    await app.waitForText('signIn.sessionEnded');
  },
};

module.exports = [{ name: 'sign-in and settings', scenes }];
