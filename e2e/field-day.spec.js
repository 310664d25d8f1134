const fs = require('node:fs/promises');
const path = require('node:path');

const { ACCOUNTS, createApiCaller, expect, getButton, setOffline, signIn, test } = require('./support');

const { companyId, rep } = ACCOUNTS.AZ;

/** Presses each button in turn. Of several with the same name, it takes the first. */
const pressButtons = async (page, ...names) => {
  for (const name of names) await getButton(page, name).first().click();
};

/** Exports the company's first batch. Returns `readRows(fileName)`, the CSV lines after the header. */
const exportBatch = async (stack, outputDirectory) => {
  await stack.runKarvan([
    'export',
    '--company',
    companyId,
    '--format',
    'csv',
    '--output-directory',
    outputDirectory,
  ]);
  return async (fileName) => {
    const text = await fs.readFile(path.join(outputDirectory, `${companyId}-batch-0001`, fileName), 'utf8');
    return text.trim().split(/\r?\n/).slice(1);
  };
};

const recordCash = async (page, amountText) => {
  await pressButtons(page, 'Cash');
  await page.getByLabel('Amount received').fill(amountText);
  await pressButtons(page, /^Record /, 'Confirm', 'Done');
};

const checkEquipment = async (page) => {
  await pressButtons(page, 'Equipment', /^Take photo of /);
  await expect(getButton(page, /^Retake photo of /)).toBeVisible();
  await page.getByRole('radio', { name: 'Damaged' }).first().click();
  await expect(page.getByText(/^1 of \d+ checked/)).toBeVisible();
  await pressButtons(page, 'Back');
};

const closeVisit = async (page) => {
  await pressButtons(page, /^Close visit/);
  await expect(page.getByText(/Visited today/)).toBeVisible();
  await pressButtons(page, 'Back');
};

test('a whole day offline reaches the server exactly once', async ({ page, request, stack }, testInfo) => {
  const callApi = await createApiCaller(request, stack.apiUrl, rep);
  const { route, customers, documents: earlierDocuments } = await callApi('/sync');
  const getCustomer = (stop) => customers.find((customer) => customer.id === stop.outletId);
  const firstCustomer = getCustomer(route[0]);

  await signIn(page, rep);
  await expect(page.getByText(/^0 of \d+ stops done/)).toBeVisible();
  await setOffline(page, true);

  await test.step('first visit: the usual order, cash and a photo', async () => {
    await pressButtons(page, /Planned/, 'Start visit');
    await expect(getButton(page, /^Close visit/)).toBeEnabled();
    await pressButtons(page, /Usual order/, 'Save Draft');
    await recordCash(page, '50');
    await checkEquipment(page);
  });

  await test.step('the open visit survives a restart', async () => {
    await page.reload();
    await pressButtons(page, /In visit/);
    await closeVisit(page);
  });

  await test.step('a skip, then a second visit with a return', async () => {
    await pressButtons(page, `Skip ${getCustomer(route[1]).name}`, 'Shop is closed', 'Skip stop');
    await expect(getButton(page, /Skipped/)).toBeVisible();
    await pressButtons(page, /Planned/, 'Start visit');
    await expect(getButton(page, /^Close visit/)).toBeEnabled();
    await pressButtons(page, 'Return', /^Add (?!a case)/, 'Review return', 'Save Draft');
    await closeVisit(page);
    await expect(page.getByText('2 drafts not sent')).toBeVisible();
    expect((await callApi('/sync')).visits).toEqual([]);
  });

  await test.step('after reconnecting, the outbox empties and the drafts are approved', async () => {
    await setOffline(page, false);
    await expect(getButton(page, /^Sync: Synced/)).toBeVisible();
    await pressButtons(page, 'Send all', 'Review 2 for approval');
    await pressButtons(page, /Order.*(Confirmed|Adjusted)/, 'Approve', 'Done');
    await pressButtons(page, /Return.*(Confirmed|Adjusted)/, 'Approve', 'Done');
  });

  await test.step('another restart and a forced sync send nothing twice', async () => {
    await page.reload();
    await pressButtons(page, 'Settings', /Force sync/);
    await expect(page.getByText('Your data is up to date')).toBeVisible();
  });

  const readRows = await exportBatch(stack, testInfo.outputPath('export'));
  const visitRows = await readRows('visits.csv');
  expect(visitRows.map((row) => row.split(',')[1]).sort()).toEqual(['done', 'done', 'skipped']);
  expect(await readRows('payments.csv')).toEqual([expect.stringContaining(',50.00,')]);
  expect(await readRows('equipment_checks.csv')).toEqual([expect.stringMatching(/,damaged,.*\.jpg$/)]);

  const syncData = await callApi('/sync');
  const getVisitId = (stop) => syncData.visits.find((visit) => visit.stopId === stop.id).id;
  const earlierIds = new Set(earlierDocuments.map(({ id }) => id));
  const newDocuments = syncData.documents.filter(({ id }) => !earlierIds.has(id));
  expect(newDocuments.sort((first, second) => first.type.localeCompare(second.type))).toMatchObject([
    { type: 'order', status: 'approved', visitId: getVisitId(route[0]) },
    { type: 'return', status: 'approved', visitId: getVisitId(route[2]), lineCount: 1 },
  ]);
  const { balance } = syncData.customers.find((customer) => customer.id === firstCustomer.id);
  expect(balance).toBeCloseTo(firstCustomer.balance - 50);
});
