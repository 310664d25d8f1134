import { fireEvent, screen } from '@testing-library/react-native';
import { sleep } from '../../src/utils/async';
import {
  advanceTime,
  getButton,
  launchAs,
  openCustomer,
  press,
  pressInDialog,
  pressTab,
  restartApp,
  setOnline,
  typeText,
} from '../support/app';
import { Problem } from '../support/fakeServer';
import { fillDisk } from '../support/fieldWork';
import { buildCustomer, buildDocument, buildProduct, buildPromotion, REP } from '../support/fixtures';
import { createRouteServer } from '../support/routeFixtures';

jest.useFakeTimers();

const buildOrder = async (qty) => {
  await openCustomer();
  await press('Order');
  await press('Add Black tea');
  await typeText('Quantity of Black tea', String(qty));
  await press('Review order');
};

const reduceToTwoUnits = ({ lines: [line] }) => {
  const name = { default: 'Black tea' };
  const newLine = { ...line, name, unit: 'pack', freeQty: 0, qty: 2, lineTotal: 10 };
  const adjustment = { productId: line.productId, name, reason: 'stock', old: line, new: newLine };
  return { status: 'adjusted', lines: [newLine], adjustments: [adjustment], subtotal: 10, total: 10 };
};

test('acceptance check 4: offline, the catalog loads and the draft saves', async () => {
  const device = await launchAs(REP, createRouteServer());
  await setOnline(device, false);
  await restartApp(device);

  await buildOrder(4);
  await press('Save Draft');
  await restartApp(device);
  await pressTab('Documents');

  expect(getButton('Corner shop')).toHaveTextContent(/₼20.00Order.*Draft/);
});

test('acceptance check 5: offline, Send is blocked and the status stays draft', async () => {
  const device = await launchAs(REP, createRouteServer());
  await setOnline(device, false);
  await buildOrder(4);

  await press('Send');

  expect(screen.getByText('Connection needed to send')).toBeOnTheScreen();
  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

test('acceptance check 6: 10% off 4 units at 5.00 is a discount of 2.00 and a total of 18.00', async () => {
  await launchAs(REP, createRouteServer({ promotions: [buildPromotion({ value: 10 })] }));

  await buildOrder(4);

  expect(screen.getByText('−₼2.00')).toBeOnTheScreen();
  expect(screen.getAllByText('₼18.00')).toHaveLength(2);
});

test('acceptance check 7: buy 5 get 1 prices 2 of 11 units at zero', async () => {
  await launchAs(
    REP,
    createRouteServer({ promotions: [buildPromotion({ type: 'buyXgetY', buyQty: 5, freeQty: 1 })] }),
  );

  await buildOrder(11);

  expect(screen.getByText('9 paid + 2 free')).toBeOnTheScreen();
  expect(screen.getAllByText('₼45.00')).toHaveLength(2);
});

test('acceptance check 8: a reduced line makes the order adjusted, with a note and Approve enabled', async () => {
  await launchAs(REP, createRouteServer({}, reduceToTwoUnits));
  await buildOrder(4);

  await press('Send');

  expect(screen.getByText('Adjusted')).toBeOnTheScreen();
  expect(screen.getByText('4 → 2: no more in stock')).toBeOnTheScreen();
  expect(getButton('Approve')).toBeEnabled();
});

test('a line says how many more units earn the next free one', async () => {
  await launchAs(
    REP,
    createRouteServer({ promotions: [buildPromotion({ type: 'buyXgetY', buyQty: 5, freeQty: 1 })] }),
  );

  await buildOrder(11);

  expect(screen.getByText('4 more for another free')).toBeOnTheScreen();
});

test('adding a case twice gives one line of both cases', async () => {
  await launchAs(REP, createRouteServer({ catalog: [buildProduct({ unitsPerCase: 3 })] }));
  await openCustomer();
  await press('Order');

  await press('Add a case of Black tea');
  await press('Add a case of Black tea');

  expect(screen.getByLabelText('Quantity of Black tea')).toHaveDisplayValue('6');
});

test("the customer's price list replaces the product's price", async () => {
  const priceLists = [{ name: 'key accounts', prices: { 1: 4.5 } }];
  await launchAs(
    REP,
    createRouteServer({ priceLists, customers: [buildCustomer({ priceList: 'key accounts' })] }),
  );

  await buildOrder(2);

  expect(screen.getByText('₼4.50 per pack')).toBeOnTheScreen();
});

test('an order above the available credit warns and can still be sent', async () => {
  await launchAs(REP, createRouteServer({ customers: [buildCustomer({ creditLimit: 100, balance: 90 })] }));

  await buildOrder(4);

  expect(screen.getByText(/₼10.00 over the available credit/)).toBeOnTheScreen();
  expect(getButton('Send')).toBeEnabled();
});

test('Approve locks the document', async () => {
  await launchAs(REP, createRouteServer());
  await buildOrder(4);
  await press('Send');

  await press('Approve');

  expect(screen.getByText('Approved')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Quantity of Black tea')).toBeNull();
});

test('a double tap on Send does not approve', async () => {
  const server = createRouteServer();
  await launchAs(REP, server);
  await buildOrder(4);

  fireEvent.press(getButton('Send'));
  await advanceTime(200);
  await press('Approve');

  expect(server.getRequests('POST /documents/:id/approve')).toEqual([]);
});

test('editing a confirmed order makes it a draft again', async () => {
  await launchAs(REP, createRouteServer());
  await buildOrder(4);
  await press('Send');

  await press('More Black tea');

  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

test('an approved order can be copied to a new draft', async () => {
  const server = createRouteServer();
  await launchAs(REP, server);
  await buildOrder(4);
  await press('Send');
  await press('Approve');

  await press('Copy to draft');
  await press('Send');

  const [original, copy] = server.getRequests('POST /documents').map((request) => request.body);
  expect(copy.lines).toEqual(original.lines);
  expect(copy.id).not.toBe(original.id);
});

test('discarding a confirmed order withdraws it from the server', async () => {
  const server = createRouteServer();
  await launchAs(REP, server);
  await buildOrder(4);
  await press('Send');

  await press('Discard');
  await pressInDialog('Discard');

  expect(server.getRequests('DELETE /documents/:id')).toHaveLength(1);
});

test('a draft that the phone could not store says so', async () => {
  const device = await launchAs(REP, createRouteServer());
  fillDisk(device);

  await buildOrder(4);

  expect(screen.getByText('Draft not saved')).toBeOnTheScreen();
});

test('a draft whose product left the catalog still opens, and the line can be removed', async () => {
  const server = createRouteServer();
  const device = await launchAs(REP, server);
  await buildOrder(1);
  server.syncData.catalog = [];
  await restartApp(device);
  await pressTab('Documents');
  await press('Corner shop');

  await press('Remove Unknown product');

  expect(screen.getByText('No products')).toBeOnTheScreen();
});

test.each([
  ['a confirmed order', async () => {}],
  ['an edited order', () => press('More Black tea')],
])('discarding %s that the server has as approved says that it cannot be withdrawn', async (_, editOrder) => {
  const server = createRouteServer();
  await launchAs(REP, server);
  await buildOrder(4);
  await press('Send');
  await editOrder();
  const [{ body }] = server.getRequests('POST /documents');
  server.on('DELETE /documents/:id', () => Promise.reject(new Problem(409, 'document_locked')));
  server.on('GET /documents/:id', buildDocument(body, { status: 'approved' }));

  await press('Discard');
  await pressInDialog('Discard');

  expect(screen.getByText(/Ask your office to cancel it/)).toBeOnTheScreen();
  expect(screen.getByText('Approved')).toBeOnTheScreen();
});

test('adding a case to an emptied quantity field shows the new quantity', async () => {
  await launchAs(REP, createRouteServer({ catalog: [buildProduct({ unitsPerCase: 3 })] }));
  await buildOrder(4);
  await typeText('Quantity of Black tea', '');

  await press('Add a case of Black tea');

  expect(screen.getByLabelText('Quantity of Black tea')).toHaveDisplayValue('7');
});

test('a discard that ends after the user left the editor closes no other screen', async () => {
  const server = createRouteServer();
  await launchAs(REP, server);
  await buildOrder(4);
  await press('Send');
  const [{ body }] = server.getRequests('POST /documents');
  server.on('DELETE /documents/:id', () =>
    sleep(5_000).then(() => buildDocument(body, { status: 'rejected' })),
  );
  await press('Discard');
  await pressInDialog('Discard');

  await press('Back');
  await advanceTime(5_000);

  expect(getButton('Order')).toBeOnTheScreen();
});
