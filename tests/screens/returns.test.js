import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  getButton,
  launchAs,
  openCustomer,
  press,
  pressInDialog,
  restartApp,
  setOnline,
  typeText,
} from '../support/app';
import { buildCustomer, buildProduct, buildPromotion, REP } from '../support/fixtures';
import { createRouteServer } from '../support/routeFixtures';

jest.useFakeTimers();

const catalog = [
  buildProduct(),
  buildProduct({ id: '2', name: 'Sugar' }),
  buildProduct({ id: '3', name: 'Old jam', active: false }),
];

const openCard = async (returnables = { 1: [10, 30] }, getDocumentFields) => {
  const syncData = {
    catalog,
    customers: [buildCustomer({ returnables })],
    promotions: [buildPromotion({ value: 10 })],
  };
  const server = createRouteServer(syncData, getDocumentFields);
  const device = await launchAs(REP, server);
  await openCustomer();
  return { server, device };
};

const buildReturn = async (qty) => {
  await press('Return');
  await press('Add Black tea');
  await typeText('Quantity of Black tea', String(qty));
  await press('Review return');
};

/** Refreshes to a snapshot that includes the server's documents, with `returnables` left. */
const refreshTo = async ({ server, device }, returnables) => {
  server.syncData.customers = [buildCustomer({ returnables })];
  server.syncData.documents = [...server.documents.values()];
  act(() => device.enterForeground());
  await advanceTime();
};

const approveReturn = async (qty) => {
  await buildReturn(qty);
  await press('Send');
  await press('Approve');
  await press('Done');
};

test('only returnable products are offered, discontinued ones included', async () => {
  await openCard({ 1: [10, 30], 3: [2, 4] });

  await press('Return');

  expect(screen.getAllByText(/Black tea|Sugar|Old jam/).map((name) => name.props.children)).toEqual([
    'Black tea',
    'Old jam',
  ]);
});

test('a shop with nothing returnable is told why', async () => {
  await openCard({});

  await press('Return');

  expect(screen.getByText('Nothing to return')).toBeOnTheScreen();
});

test('offline, a typed quantity is held to the limit shown', async () => {
  const { device } = await openCard();
  await setOnline(device, false);

  await buildReturn(11);

  expect(screen.getByText('Up to 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity of Black tea')).toHaveDisplayValue('10');
});

test("11 units invoiced for 45.00 credit 45.00, whatever today's price and promotion", async () => {
  await openCard({ 1: [11, 45] });

  await buildReturn(11);

  expect(screen.getByText('₼4.0909 per pack')).toBeOnTheScreen();
  expect(screen.getAllByText('₼45.00')).toHaveLength(2);
});

test('3 units invoiced for 10.00 and returned singly credit 3.33, 3.34 and 3.33', async () => {
  const { server } = await openCard({ 1: [3, 10] });

  for (let index = 0; index < 3; index += 1) await approveReturn(1);

  expect(server.getRequests('POST /documents').map(({ body }) => body.total)).toEqual([3.33, 3.34, 3.33]);
});

test("the server's credit replaces the phone's estimate", async () => {
  const creditOldestLot = ({ lines: [line] }) => {
    const name = { default: 'Black tea' };
    const newLine = { ...line, name, unit: 'pack', freeQty: 0, unitPrice: 4, lineTotal: 8 };
    const adjustment = { productId: '1', name, reason: 'price', old: line, new: newLine };
    return { status: 'adjusted', lines: [newLine], adjustments: [adjustment], subtotal: 8, total: 8 };
  };
  await openCard({ 1: [10, 30] }, creditOldestLot);
  await buildReturn(2);

  await press('Send');

  expect(screen.getByText('Price ₼3.00 → ₼4.00')).toBeOnTheScreen();
  expect(screen.getAllByText('₼8.00')).toHaveLength(2);
});

test('editing a confirmed return keeps its limit before a refresh', async () => {
  await openCard();
  await buildReturn(4);
  await press('Send');

  await press('More Black tea');

  expect(screen.getByText('Up to 10')).toBeOnTheScreen();
});

test('editing a confirmed return keeps its limit after a refresh', async () => {
  const context = await openCard();
  await buildReturn(4);
  await press('Send');
  await refreshTo(context, { 1: [6, 18] });

  await press('More Black tea');

  expect(screen.getByText('Up to 10')).toBeOnTheScreen();
});

test('a return of everything whose response was lost can be sent again after a refresh', async () => {
  const context = await openCard();
  const { fetch } = context.server;
  await buildReturn(10);
  context.server.fetch = (url, options) =>
    fetch(url, options).then(() => Promise.reject(new TypeError('reset')));
  await press('Send');
  await press('OK');
  context.server.fetch = fetch;

  await refreshTo(context, {});

  expect(getButton('Send')).toBeEnabled();
});

test('a second return leaves out the first, even offline after a restart', async () => {
  const { device } = await openCard();
  await approveReturn(4);
  await setOnline(device, false);
  await restartApp(device);
  await openCustomer();

  await press('Return');

  expect(screen.getByText('Up to 6')).toBeOnTheScreen();
});

test('a second return counts the first once after a refresh', async () => {
  const context = await openCard();
  await approveReturn(4);
  await refreshTo(context, { 1: [6, 18] });

  await press('Return');

  expect(screen.getByText('Up to 6')).toBeOnTheScreen();
});

test('a withdrawn return gives its units back', async () => {
  const context = await openCard();
  await buildReturn(4);
  await press('Send');
  await refreshTo(context, { 1: [6, 18] });
  await press('Discard');
  await pressInDialog('Discard');

  await press('Return');

  expect(screen.getByText('Up to 10')).toBeOnTheScreen();
});

test('a draft above a limit that has since dropped cannot be sent, and says why', async () => {
  const context = await openCard();
  await buildReturn(8);

  await refreshTo(context, { 1: [5, 15] });

  expect(screen.getByText(/above what this shop can return/)).toBeOnTheScreen();
  expect(getButton('Send')).toBeDisabled();
});
