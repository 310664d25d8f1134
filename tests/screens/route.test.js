import { act, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  advanceTime,
  getButton,
  launchAs,
  openCustomer,
  press,
  pressTab,
  restartApp,
  setOnline,
  typeText,
} from '../support/app';
import { createFakeDevice } from '../support/fakeDevice';
import { Problem } from '../support/fakeServer';
import { fillDisk } from '../support/fieldWork';
import { buildCustomer, buildDocument, getDate, REP } from '../support/fixtures';
import { buildStop, createRouteServer } from '../support/routeFixtures';

// 09:00 in the company's zone.
const MORNING = new Date('2027-03-10T05:00:00Z');

jest.useFakeTimers();
beforeEach(() => jest.setSystemTime(MORNING));

const customers = [
  buildCustomer({ usualOrder: [['1', 2]] }),
  buildCustomer({ id: '2', name: 'Kiosk', lat: null, lng: null, usualOrder: [['1', 3]] }),
  buildCustomer({ id: '3', name: 'Bakery', lat: 40.5, lng: 49.9 }),
];

const createServer = (syncData, getDocumentFields) =>
  createRouteServer(
    { customers, route: [buildStop(), buildStop({ outletId: '2' })], ...syncData },
    getDocumentFields,
  );

const saveUsualDraft = async (name) => {
  await press(name);
  await press('Usual order');
  await press('Save Draft');
  await press('Back');
};

const launchWithTwoDrafts = async (server) => {
  const device = await launchAs(REP, server);
  await saveUsualDraft('Corner shop');
  await saveUsualDraft('Kiosk');
  return device;
};

test("the route lists today's stops in their order", async () => {
  const route = [
    buildStop({ order: 9 }),
    buildStop({ outletId: '2' }),
    buildStop({ outletId: '3', date: getDate(1) }),
  ];

  await launchAs(REP, createServer({ route }));

  const names = screen.getAllByText(/Corner shop|Kiosk|Bakery/).map((text) => text.props.children);
  expect(names).toEqual(['Kiosk', 'Corner shop']);
});

test('a stop without coordinates has no pin, and the other pins keep their numbers', async () => {
  await launchAs(REP, createServer({ route: customers.map(({ id }) => buildStop({ outletId: id })) }));

  const options = { includeHiddenElements: true };
  const pins = within(screen.getByTestId('map', options)).getAllByText(/\d/, options);
  expect(pins.map((pin) => pin.props.children)).toEqual(['1', '3']);
});

test('without signal the stops are listed under a placeholder for the map', async () => {
  const device = await launchAs(REP, createServer());

  await setOnline(device, false);
  await restartApp(device);

  expect(screen.getByText('The map needs a connection')).toBeOnTheScreen();
  expect(getButton('Kiosk')).toHaveTextContent(/Planned/);
});

test('a build without a map key never mounts the map', async () => {
  const server = createServer();
  const device = createFakeDevice(server);
  device.maps.isAvailable = false;

  await launchAs(REP, server, device);

  expect(screen.queryByTestId('map', { includeHiddenElements: true })).toBeNull();
  expect(screen.getByText('The map is not available on this phone')).toBeOnTheScreen();
});

test('a closed visit makes its stop done, with its times', async () => {
  await launchAs(REP, createServer());
  await press('Corner shop');
  await press('Start visit');
  jest.setSystemTime(MORNING.getTime() + 21 * 60_000);

  await press(/^Close visit/);
  await press('Back');

  expect(getButton('Corner shop')).toHaveTextContent(/09:00 – 09:21Done/);
  expect(screen.getByText('1 of 2 stops done')).toBeOnTheScreen();
});

test('an open unplanned visit is shown on the route', async () => {
  await launchAs(REP, createServer());
  await openCustomer('Bakery');

  await press('Start visit');
  await press('Back');
  await pressTab('Route');

  expect(getButton('Bakery')).toHaveTextContent(/Unplanned visit.*In visit/);
});

test('a closed unplanned visit is listed apart and is not a stop done', async () => {
  await launchAs(REP, createServer());
  await openCustomer('Bakery');

  await press('Start visit');
  await press(/^Close visit/);
  await press('Back');
  await pressTab('Route');

  expect(screen.getByText('Unplanned visits')).toBeOnTheScreen();
  expect(screen.getByText('0 of 2 stops done')).toBeOnTheScreen();
});

test('a stop is skipped with a common reason', async () => {
  await launchAs(REP, createServer());

  await press('Skip Kiosk');
  await press('Shop is closed');
  await press('Skip stop');

  expect(getButton('Kiosk')).toHaveTextContent(/Shop is closedSkipped/);
});

test('a typed skip reason reaches the server', async () => {
  const server = createServer();
  await launchAs(REP, server);

  await press('Skip Kiosk');
  await typeText('Reason', ' Road works ');
  await press('Skip stop');

  expect(server.getRequests('POST /stop-skips')).toMatchObject([
    { body: { stopId: 'stop-2', reason: 'Road works' } },
  ]);
});

test('a skip needs a reason', async () => {
  await launchAs(REP, createServer());

  await press('Skip Kiosk');
  await press('Skip stop');

  expect(screen.getByText('Choose or type a reason')).toBeOnTheScreen();
});

test('a skip that the phone could not store shows the error and keeps the reason', async () => {
  const device = await launchAs(REP, createServer());
  fillDisk(device);

  await press('Skip Kiosk');
  await press('Out of time');
  await press('Skip stop');

  expect(screen.getByText(/This phone could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Out of time');
});

test('a day without a route leads to the customers', async () => {
  await launchAs(REP, createServer({ route: [] }));

  await press('Choose a shop');

  expect(screen.getByText('3 shops')).toBeOnTheScreen();
});

test('pulling down refreshes the route', async () => {
  const server = createServer();
  await launchAs(REP, server);
  server.syncData.route = [buildStop({ outletId: '3' })];

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(getButton('Bakery')).toBeOnTheScreen();
});

test("after a day offline the next day's stops are shown as possibly outdated", async () => {
  const device = await launchAs(
    REP,
    createServer({ route: [buildStop({ outletId: '3', date: getDate(1) })] }),
  );
  await setOnline(device, false);

  jest.setSystemTime(MORNING.getTime() + 25 * 3_600_000);
  await advanceTime(30_000);

  expect(screen.getByText('Data may be outdated')).toBeOnTheScreen();
  expect(getButton('Bakery')).toBeOnTheScreen();
});

test('the ordered amount counts only the orders approved today', async () => {
  const approved = { type: 'order', status: 'approved', approvedAt: MORNING.toISOString() };
  const documents = [
    { ...approved, total: 12.5 },
    { ...approved, total: 100, type: 'return' },
    { ...approved, total: 200, approvedAt: '2027-03-09T19:59:00Z' },
    { ...approved, total: 400, status: 'confirmed', approvedAt: null },
  ].map((fields, index) => buildDocument({ id: String(index), lines: [] }, fields));

  await launchAs(REP, createServer({ documents }));

  expect(screen.getByText('₼12.50 ordered')).toBeOnTheScreen();
});

test('offline, drafts are counted and cannot be sent', async () => {
  const device = await launchWithTwoDrafts(createServer());

  await setOnline(device, false);

  expect(screen.getByText('2 drafts not sent')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send all' })).toBeNull();
});

test("sending all drafts shows the server's response to each", async () => {
  const getStatus = ({ outletId }) =>
    outletId === '1' ? { status: 'adjusted' } : { status: 'rejected', outletName: 'Kiosk' };
  await launchWithTwoDrafts(createServer({}, getStatus));

  await press('Send all');

  expect(getButton(/Adjusted/)).toHaveTextContent(/Corner shop/);
  expect(getButton(/Rejected/)).toHaveTextContent(/Kiosk/);
});

test('a refused draft shows its cause and stays, and the next one is sent', async () => {
  const refuseFirst = ({ outletId }) => {
    if (outletId === '1') throw new Problem(409, 'outlet_inactive');
    return {};
  };
  await launchWithTwoDrafts(createServer({}, refuseFirst));

  await press('Send all');

  expect(getButton('Not sent')).toHaveTextContent(/Corner shopThis shop is closed/);
  expect(screen.getByText('1 draft not sent')).toBeOnTheScreen();
  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
});

test('after a lost connection the remaining drafts are not tried', async () => {
  const server = createServer();
  server.on('POST /documents', () => Promise.reject(new TypeError('connection reset')));
  await launchWithTwoDrafts(server);

  await press('Send all');

  expect(screen.getAllByText('Not sent')).toHaveLength(2);
  expect(server.getRequests('POST /documents')).toHaveLength(1);
});

test('the results lead to the documents that await approval', async () => {
  await launchWithTwoDrafts(createServer());
  await press('Send all');

  await press('Review 2 for approval');

  expect(getButton('To approve')).toBeSelected();
  expect(screen.getAllByText('Confirmed')).toHaveLength(2);
});
