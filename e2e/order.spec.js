const { ACCOUNTS, expect, getButton, setOffline, signIn, test } = require('./support');

test('an order built offline is sent and approved after reconnecting', async ({ page }) => {
  await signIn(page, ACCOUNTS.TR.rep);
  await page.getByRole('tab', { name: 'Catalog' }).click();
  await expect(getButton(page, 'New order')).toBeVisible();

  await setOffline(page, true);
  await page.reload();
  await page.getByRole('tab', { name: 'Catalog' }).click();
  await getButton(page, 'New order').click();
  await page.getByRole('button', { name: /₺/ }).first().click();
  await page.getByRole('searchbox', { name: 'Name or SKU' }).last().fill('black tea 250');
  await getButton(page, 'Add Black tea 250 g').click();
  await page.getByLabel('Quantity of Black tea 250 g').fill('4');
  await getButton(page, 'Review order').click();
  await getButton(page, 'Send').click();
  await expect(page.getByText('Connection needed to send')).toBeVisible();
  await getButton(page, 'OK').click();

  await setOffline(page, false);
  await getButton(page, 'Send').click();
  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  await getButton(page, 'Approve').click();
  await expect(page.getByText('Locked and passed to the office.')).toBeVisible();
});
