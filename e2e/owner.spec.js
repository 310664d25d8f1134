const { randomUUID } = require('node:crypto');
const fs = require('node:fs/promises');

const { ACCOUNTS, createApiCaller, expect, getButton, setOffline, signIn, test } = require('./support');

const { companyId, owner, rep } = ACCOUNTS.GE;

const openTab = (page, name) => page.getByRole('tab', { name }).click();

const readPreviewList = (page, name) => page.evaluate((key) => window.preview[key], name);

const formatAmount = (amount) => `₾${amount.toLocaleString('en-US', { minimumFractionDigits: 2 })}`;

const listStoredKeys = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('karvan').onsuccess = ({ target: { result: database } }) => {
          const request = database.transaction('values').objectStore('values').getAllKeys();
          request.onsuccess = () => resolve(request.result);
        };
      }),
  );

/** A response is shown before it is stored, and a reload drops the writes that are still queued. */
const waitForStoredQueries = (page, queryNames) =>
  expect
    .poll(() => listStoredKeys(page))
    .toEqual(expect.arrayContaining(queryNames.map((name) => expect.stringContaining(`["${name}"`))));

let callApiAsOwner;
let outlet;

const fetchTotalDebt = async () =>
  (await callApiAsOwner('/outlets')).items.reduce((total, { balance }) => total + balance, 0);

test.beforeEach(async ({ page, request, stack }) => {
  callApiAsOwner = await createApiCaller(request, stack.apiUrl, owner);
  outlet = (await callApiAsOwner('/outlets')).items.find(({ code }) => code === 'C001');
  await signIn(page, owner);
  await expect(page.getByText(formatAmount(await fetchTotalDebt()))).toBeVisible();
});

test('an owner goes from their debt to a shared invoice, a reminder and a call', async ({ page }) => {
  const [overdueItem] = (await callApiAsOwner('/due-items?paid=false')).items;
  const overdueInvoiceButton = page.getByRole('button', { name: overdueItem.invoiceNumber });

  await test.step('an outlet opens its statement', async () => {
    await page.getByRole('button', { name: outlet.address }).click();
    await expect(page.getByText('Closing balance').locator('..')).toContainText(formatAmount(outlet.balance));
    await getButton(page, 'Back').click();
  });

  await test.step('an invoice is found by its number and shared', async () => {
    await openTab(page, 'Invoices');
    await page.getByRole('searchbox').fill(overdueItem.invoiceNumber);
    await expect(page.getByRole('button', { name: /INV-/ })).toHaveCount(1);
    await overdueInvoiceButton.click();
    await getButton(page, 'Share').click();
    await expect
      .poll(() => readPreviewList(page, 'sharedPdfs'))
      .toMatchObject([{ html: expect.stringContaining(overdueItem.invoiceNumber) }]);
    await getButton(page, 'Back').click();
  });

  await test.step('the schedule shows what remains of the overdue invoice', async () => {
    await openTab(page, 'Schedule');
    await expect(overdueInvoiceButton).toContainText(/days? overdue/);
    await expect(overdueInvoiceButton).toContainText(formatAmount(overdueItem.remainingAmount));
  });

  await test.step('a switch schedules a notification', async () => {
    await openTab(page, 'Reminders');
    await page
      .getByRole('switch', { name: /^Remind me about/ })
      .first()
      .check();
    await expect
      .poll(() => readPreviewList(page, 'scheduledNotifications'))
      .toMatchObject([{ title: 'Time to reorder' }]);
  });

  await test.step('Call dials the representative', async () => {
    await openTab(page, 'Representative');
    await getButton(page.getByRole('group', { name: outlet.representative.name }), 'Call').click();
    await expect
      .poll(() => readPreviewList(page, 'openedUrls'))
      .toEqual([`tel:${outlet.representative.phone}`]);
  });
});

test('every tab opens after an offline reload, without an earlier visit', async ({ page }) => {
  await waitForStoredQueries(page, ['outlets', 'dueItems', 'reminders', 'invoiceList']);
  await setOffline(page, true);

  await page.reload();

  await expect(page.getByRole('alert').filter({ hasText: 'No connection' })).toBeVisible();
  await expect(page.getByText('Total debt')).toBeVisible();
  for (const [tabName, role, name] of [
    ['Invoices', 'button', /INV-/],
    ['Schedule', 'button', /days? overdue/],
    ['Reminders', 'switch', /^Remind me about/],
    ['Representative', 'button', /^Call$/],
  ]) {
    await openTab(page, tabName);
    await expect(page.getByRole(role, { name }).first()).toBeVisible();
  }
});

test('an imported payment lowers the debt on the open screen', async ({ page, stack }, testInfo) => {
  const expectedDebt = (await fetchTotalDebt()) - 12.34;
  const paymentsPath = testInfo.outputPath('payments.csv');
  const row = [randomUUID().slice(0, 8), outlet.code, outlet.lastPayment.date, '12.34'];
  await fs.writeFile(paymentsPath, `reference,outlet_id,date,amount\n${row.join(',')}\n`);

  await stack.runKarvan(['import', '--company', companyId, paymentsPath]);

  await expect(page.getByText(formatAmount(expectedDebt))).toBeVisible();
});

test('an order that the representative approves appears with its lines', async ({ page, request, stack }) => {
  const callApiAsRep = await createApiCaller(request, stack.apiUrl, rep);
  const product = (await callApiAsRep('/sync')).catalog.find(({ sku }) => sku === '1011');
  const line = { productId: product.id, qty: 4, unitPrice: product.price, discount: 0, lineTotal: 0 };
  const order = await callApiAsRep('/documents', {
    id: randomUUID(),
    type: 'order',
    outletId: outlet.id,
    lines: [line],
    updatedAt: new Date().toISOString(),
  });

  await callApiAsRep(`/documents/${order.id}/approve`, {});

  await page.getByRole('button', { name: /Order · .*Approved/ }).click();
  await expect(page.getByText(`4 × ${formatAmount(order.lines[0].unitPrice)}`)).toBeVisible();
});
