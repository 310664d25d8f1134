const { ACCOUNTS, expect, setOffline, signIn, test } = require('./support');

test('a shop owner signs in and sees their account', async ({ page }) => {
  await signIn(page, ACCOUNTS.AZ.owner);

  await expect(page.getByText('Total debt')).toBeVisible();
});

test('a representative signs in and sees their route', async ({ page }) => {
  await signIn(page, ACCOUNTS.AZ.rep);

  await expect(page.getByText(/\d+ of \d+ stops done/)).toBeVisible();
});

test('a wrong password is refused', async ({ page }) => {
  await signIn(page, { ...ACCOUNTS.TR.owner, password: 'wrong password' });

  await expect(page.getByText('Invalid credentials')).toBeVisible();
});

test('a first sign-in without a connection asks for one', async ({ page }) => {
  await setOffline(page, true);

  await signIn(page, ACCOUNTS.AZ.owner);

  await expect(page.getByText('Connection needed to sign in')).toBeVisible();
});
