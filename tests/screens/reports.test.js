import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { advanceTime, getButton, launchAs, press, pressTab, restartApp, setOnline } from '../support/app';
import { createFakeServer, Problem } from '../support/fakeServer';
import { buildDocument, buildPage, REP } from '../support/fixtures';

jest.useFakeTimers();

const NOW = '2026-03-11T08:00:00Z';
const PAYMENT = {
  id: 'abcdef01-2345-4000-8000-000000000000',
  receiptNumber: 'ABCD-EF01-2345',
  outletId: '1',
  amount: 50,
  note: '',
  createdAt: NOW,
};
const EMPTY_RESULTS = { sales: 0, collections: 0, visitCount: 0, orderCount: 0, orderTotal: 0 };

const buildApprovedOrder = (fields) =>
  buildDocument(
    { id: 'order-1', type: 'order', outletId: '1', total: 20, lines: [] },
    { status: 'approved', approvedAt: NOW, ...fields },
  );

const createReportServer = ({ current, previous, ...syncData } = {}) => {
  const server = createFakeServer(syncData);
  server.on('GET /reports/monthly', ({ query: { month } }) => ({
    current: { from: '2026-03-01', to: '2026-03-11', ...EMPTY_RESULTS, ...current },
    previous: { from: '2026-02-01', to: '2026-02-11', ...EMPTY_RESULTS, ...previous },
    salesByMonth: [{ month, amount: 0 }],
  }));
  return server;
};

const openReports = async (server) => {
  const device = await launchAs(REP, server);
  await pressTab('Reports');
  return device;
};

const openTodayOffline = async () => {
  const visit = { id: 'visit-1', outletId: '1', stopId: null, startedAt: NOW, endedAt: NOW, flags: [] };
  const server = createReportServer({
    visits: [visit],
    payments: [PAYMENT],
    documents: [buildApprovedOrder()],
  });
  const device = await launchAs(REP, server);
  await setOnline(device, false);
  await restartApp(device);
  await pressTab('Reports');
  await press('Today', 'radio');
  return device;
};

beforeEach(() => jest.setSystemTime(new Date(NOW)));

test('the month shows each change against the same days of the previous month', async () => {
  await openReports(
    createReportServer({
      current: { sales: 112, collections: 96 },
      previous: { sales: 100, collections: 100 },
    }),
  );

  expect(screen.getByText('against 1 Feb – 11 Feb')).toBeOnTheScreen();
  expect(screen.getByText('+12%')).toBeOnTheScreen();
  expect(screen.getByText('−4%')).toBeOnTheScreen();
});

test('a previous period of zero gives no percentage', async () => {
  await openReports(createReportServer({ current: { sales: 112 } }));

  expect(screen.getByText('Higher')).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});

test('the stepper loads the earlier month', async () => {
  const server = createReportServer();
  await openReports(server);

  await press('Earlier month');

  expect(screen.getByRole('heading', { name: 'February 2026' })).toBeOnTheScreen();
  expect(server.getRequests('GET /reports/monthly').at(-1).query).toEqual({ month: '2026-02' });
});

test('the stepper stops at the current month', async () => {
  await openReports(createReportServer());

  expect(getButton('Later month')).toBeDisabled();
});

test('a failed report offers a retry instead of zeros', async () => {
  const server = createReportServer();
  server.on('GET /reports/monthly', () => {
    throw new Problem(500, 'internal');
  });

  await openReports(server);

  expect(getButton('Try again')).toBeOnTheScreen();
});

test('offline, Today shows the totals and each receipt', async () => {
  await openTodayOffline();

  expect(screen.getByText('1 approved')).toBeOnTheScreen();
  expect(screen.getByText('₼20.00')).toBeOnTheScreen();
  expect(getButton(/ABCD-EF01-2345/)).toHaveTextContent(/Corner shop.*₼50.00/);
});

test('offline, Today is shared as a PDF', async () => {
  const device = await openTodayOffline();

  await press('Share day summary');

  expect(device.pdf.share).toHaveBeenCalledWith({
    fileName: 'Day-summary-2026-03-11.pdf',
    html: expect.stringMatching(/ABCD-EF01-2345.*₼20.00.*Cash to hand in.*₼50.00/s),
  });
});

test('Sales lists approved documents apart from invoices', async () => {
  const server = createReportServer();
  server.on('GET /documents', ({ query }) =>
    buildPage(query.status === 'approved' ? [buildApprovedOrder()] : []),
  );
  await openReports(server);

  await press('Sales', 'radio');
  expect(screen.getByText('No invoices yet')).toBeOnTheScreen();
  await press('Approved');

  expect(screen.getByText('₼20.00')).toBeOnTheScreen();
});

test('the end of the Sales list loads the next page', async () => {
  const server = createReportServer();
  server.on('GET /documents', ({ query }) =>
    query.cursor
      ? buildPage([buildApprovedOrder({ id: 'order-2', total: 35 })])
      : buildPage([buildApprovedOrder()], { nextCursor: 'next' }),
  );
  await openReports(server);
  await press('Sales', 'radio');
  await press('Approved');

  fireEvent(screen.UNSAFE_getAllByType(FlatList).at(-1), 'endReached');
  await advanceTime();

  expect(screen.getByText('₼35.00')).toBeOnTheScreen();
});

test("a chosen customer's statement opens", async () => {
  const server = createReportServer();
  server.on('GET /ledger', buildPage([], { openingBalance: 0, closingBalance: 0 }));
  await openReports(server);

  await press(/Customer statement/);
  await press(/Corner shop/);

  expect(server.getRequests('GET /ledger')[0].query.outletId).toBe('1');
});
