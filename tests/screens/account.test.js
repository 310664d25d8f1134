import { screen } from '@testing-library/react-native';
import { getButton, launchAs, press, pressTab, restartApp, setOnline } from '../support/app';
import { Problem } from '../support/fakeServer';
import { buildDueItem, buildOutlet, buildPage, getDate, OWNER } from '../support/fixtures';
import {
  buildApprovedOrder,
  buildReminder,
  createAccountServer,
  WEDNESDAY_NOON,
} from '../support/ownerFixtures';

jest.useFakeTimers();

beforeEach(() => jest.setSystemTime(WEDNESDAY_NOON));

const failWithServerError = () => Promise.reject(new Problem(500, 'internal'));

const createDebtServer = ({ otherOutlets = [], ...records } = {}) =>
  createAccountServer({
    outlets: [buildOutlet({ balance: 130 }), ...otherOutlets],
    dueItems: [
      buildDueItem({ id: '1', dueDate: getDate(-1), remainingAmount: 40 }),
      buildDueItem({ id: '2', dueDate: getDate(4), remainingAmount: 20 }),
      buildDueItem({ id: '3', dueDate: getDate(5), remainingAmount: 70 }),
    ],
    ...records,
  });

test('the debt is split into overdue, this week and later', async () => {
  await launchAs(OWNER, createDebtServer());

  expect(screen.root).toHaveTextContent(/Total debt₼130.00Overdue₼40.00This week₼20.00Later₼70.00/);
});

test("an outlet's credit lowers the total but not the overdue amount", async () => {
  await launchAs(OWNER, createDebtServer({ otherOutlets: [buildOutlet({ id: '2', balance: -30 })] }));

  expect(screen.root).toHaveTextContent(/Total debt₼100.00Overdue₼40.00.*Credit at other outlets−₼30.00/);
});

test('an outlet shows its overdue amount', async () => {
  await launchAs(OWNER, createDebtServer());

  expect(getButton(/Corner shop/)).toHaveTextContent(/₼40.00 overdue/);
});

test('an outlet with nothing overdue shows its next due date', async () => {
  await launchAs(OWNER, createDebtServer({ dueItems: [buildDueItem({ dueDate: '2027-03-14' })] }));

  expect(getButton(/Corner shop/)).toHaveTextContent(/due 14 Mar/);
});

test('the last payment is the latest of all outlets', async () => {
  const outlets = [
    buildOutlet({ lastPayment: { date: '2027-03-08', amount: 500 } }),
    buildOutlet({ id: '2', name: 'Kiosk', lastPayment: { date: '2027-03-01', amount: 900 } }),
  ];

  await launchAs(OWNER, createAccountServer({ outlets }));

  expect(getButton(/Last payment/)).toHaveTextContent(/8 Mar · Corner shop₼500.00/);
});

test('the last payment opens the payments of all outlets', async () => {
  const server = createAccountServer({
    outlets: [buildOutlet({ lastPayment: { date: getDate(), amount: 5 } })],
  });
  server.on('GET /ledger', buildPage([]));
  await launchAs(OWNER, server);

  await press(/Last payment/);

  expect(screen.getByRole('heading', { name: 'Payments' })).toBeOnTheScreen();
});

test('the count of products to reorder leaves out next week', async () => {
  const reminders = [-3, 4, 5].map((dayCount) =>
    buildReminder({ productId: String(dayCount), nextDate: getDate(dayCount) }),
  );

  await launchAs(OWNER, createAccountServer({ reminders }));

  expect(screen.getByText('2 products to reorder this week')).toBeOnTheScreen();
});

test('an approved order opens with its lines and totals', async () => {
  await launchAs(OWNER, createAccountServer({ documents: [buildApprovedOrder()] }));

  await press(/Order · /);

  expect(screen.root).toHaveTextContent(/Black tea₼18.004 × ₼5.00 per pack.*Subtotal₼20.00.*Total₼18.00/);
});

test('approved documents are requested for the last 14 days', async () => {
  const server = createAccountServer();

  await launchAs(OWNER, server);

  expect(server.getRequests('GET /documents')[0].query).toMatchObject({
    status: 'approved',
    from: '2027-02-24',
  });
});

test('the tabs share one request for the outlets', async () => {
  const server = createAccountServer();

  await launchAs(OWNER, server);

  expect(server.getRequests('GET /outlets')).toHaveLength(1);
});

describe('a failed read', () => {
  test('of the outlets is an error, and Try again loads them', async () => {
    const server = createAccountServer();
    server.on('GET /outlets', failWithServerError);
    await launchAs(OWNER, server);
    expect(screen.getByText('Could not load this')).toBeOnTheScreen();

    server.on('GET /outlets', buildPage([buildOutlet()]));
    await press('Try again');

    expect(screen.getByText('Total debt')).toBeOnTheScreen();
  });

  test.each([
    ['/due-items', 'Could not load due dates'],
    ['/reminders', 'Could not load reorder reminders'],
    ['/documents', 'Could not load orders and returns'],
  ])('of %s is named beside the debt', async (path, expectedTitle) => {
    const server = createDebtServer();
    server.on(`GET ${path}`, failWithServerError);

    await launchAs(OWNER, server);

    expect(screen.getByText('Total debt')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: new RegExp(expectedTitle) })).toBeOnTheScreen();
  });

  test.each([
    ['/due-items', 'Schedule'],
    ['/reminders', 'Reminders'],
    ['/outlets', 'Representative'],
  ])('of %s offers Try again on the %s tab', async (path, tabName) => {
    const server = createAccountServer();
    server.on(`GET ${path}`, failWithServerError);
    await launchAs(OWNER, server);

    await pressTab(tabName);

    expect(getButton('Try again')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  const relaunchOffline = async (server, elapsedHours) => {
    const device = await launchAs(OWNER, server);
    await setOnline(device, false);
    jest.setSystemTime(Date.now() + elapsedHours * 3_600_000);
    await restartApp(device);
  };

  test.each([
    ['Invoices', 'No invoices yet'],
    ['Schedule', '1 day overdue'],
    ['Reminders', 'Black tea'],
    ['Representative', '+994502223344'],
  ])('the %s tab opens without an earlier visit', async (tabName, expectedText) => {
    await relaunchOffline(createDebtServer({ reminders: [buildReminder()] }), 0);

    await pressTab(tabName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('data of 23 hours ago shows its time, and is not called outdated', async () => {
    await relaunchOffline(createDebtServer(), 23);

    expect(screen.getByRole('alert')).toHaveTextContent(/No connection. Last updated 10 Mar 12:00/);
  });

  test('data of 25 hours ago shows "Data may be outdated"', async () => {
    await relaunchOffline(createDebtServer(), 25);

    expect(screen.getByText('Data may be outdated')).toBeOnTheScreen();
  });
});
