import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildMapUrl } from '../../src/domain/links';
import {
  advanceTime,
  getButton,
  launchAs,
  openCustomer,
  press,
  restartApp,
  setOnline,
  typeText,
} from '../support/app';
import { buildCustomer, buildDueItem, buildProduct, getDate, REP } from '../support/fixtures';
import { createRouteServer } from '../support/routeFixtures';

jest.useFakeTimers();
beforeEach(() => jest.setSystemTime(new Date('2027-03-10T05:00:00Z')));

const KIOSK = buildCustomer({ id: '2', name: 'Kiosk' });

const openCard = async (customerFields, syncData) => {
  const server = createRouteServer({ customers: [buildCustomer(customerFields), KIOSK], ...syncData });
  const device = await launchAs(REP, server);
  await openCustomer();
  return { server, device };
};

const getVisitBodies = (server) => server.getRequests('POST /visits').map((request) => request.body);

describe('account', () => {
  test('the card shows the balance, the overdue amount and the available credit offline', async () => {
    const dueItems = [buildDueItem({ dueDate: getDate(-1), remainingAmount: 612 })];
    const { device } = await openCard({ balance: 2140, creditLimit: 5000, dueItems });

    await setOnline(device, false);
    await restartApp(device);
    await openCustomer();

    expect(screen.getByText('₼2,140.00')).toBeOnTheScreen();
    expect(screen.getByText('₼612.00 overdue')).toBeOnTheScreen();
    expect(screen.getByText('₼2,860.00 of ₼5,000.00 credit available')).toBeOnTheScreen();
  });

  test.each([
    [{ balance: -25 }, 'In credit'],
    [{ balance: 1200 }, '₼200.00 over the ₼1,000.00 credit limit'],
    [{ creditLimit: 0 }, 'No credit limit set'],
  ])('an account with %j says "%s"', async (fields, expectedText) => {
    await openCard(fields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('due dates after the third are totalled in one row', async () => {
    await openCard({
      dueItems: Array.from({ length: 60 }, (_, index) => buildDueItem({ id: String(index) })),
    });

    expect(getButton('57 more payments')).toHaveTextContent(/₼5,700.00/);
  });

  test('a due date opens its invoice', async () => {
    const { server } = await openCard({ dueItems: [buildDueItem({ invoiceId: '77' })] });

    await press('INV-1');

    expect(server.getRequests('GET /invoices/77')).toHaveLength(1);
  });

  test("Statement opens this outlet's ledger", async () => {
    const { server } = await openCard();

    await press('Statement');

    expect(server.getRequests('GET /ledger')[0].query.outletId).toBe('1');
  });
});

describe('purchases', () => {
  const monthlyPurchases = [
    { month: '2026-04', amount: 400 },
    { month: '2026-09', amount: -200 },
    { month: '2027-03', amount: 100 },
  ];

  test('bars are to scale, and a negative month hangs below the baseline', async () => {
    await openCard({ monthlyPurchases });

    expect(screen.getByTestId('bar-2026-04')).toHaveStyle({ marginTop: 0, height: 64 });
    expect(screen.getByTestId('bar-2027-03')).toHaveStyle({ marginTop: 48, height: 16 });
    expect(screen.getByTestId('bar-2026-09')).toHaveStyle({ marginTop: 64, height: 32 });
  });

  test("tapping a bar shows that month's full amount", async () => {
    await openCard({ monthlyPurchases });

    await press('September 2026 · −₼200.00', 'img');

    expect(screen.getByText('−₼200.00')).toBeOnTheScreen();
  });

  test('the previous month can be selected with a button, also when it is empty', async () => {
    await openCard({ monthlyPurchases });

    await press('Previous month');

    expect(screen.getByText('February 2027')).toBeOnTheScreen();
  });
});

describe('contacts', () => {
  test('Call opens the dialer', async () => {
    const { device } = await openCard();

    await press('Call');

    expect(device.links.openUrl).toHaveBeenCalledWith('tel:+994501112233');
  });

  test("the address opens the phone's maps app", async () => {
    const { device } = await openCard();

    await press('Open in Maps');

    expect(device.links.openUrl).toHaveBeenCalledWith(buildMapUrl(buildCustomer(), Platform.OS));
  });

  test('a customer without a phone or a location offers neither link', async () => {
    await openCard({ phone: null, address: null, lat: null, lng: null });

    expect(screen.queryByRole('button', { name: /Call|Open in Maps/ })).toBeNull();
  });
});

describe('visits', () => {
  test('an open visit shows its elapsed time', async () => {
    await openCard();
    await press('Start visit');

    jest.setSystemTime(Date.now() + 72 * 60_000);
    await advanceTime(30_000);

    expect(getButton('Close visit · 1 h 12 min')).toBeOnTheScreen();
  });

  test('a double tap on Start does not close the visit', async () => {
    const { server } = await openCard();

    fireEvent.press(getButton('Start visit'));
    await advanceTime(200);
    await press(/^Close visit/);

    expect(getVisitBodies(server)).toMatchObject([{ endedAt: null }]);
  });

  test('a visit without a position is shown as flagged', async () => {
    const { device } = await openCard();
    device.location.requestPermission.mockResolvedValue(false);

    await press('Start visit');

    expect(screen.getByText('Flagged: no location')).toBeOnTheScreen();
  });

  test('starting while another visit is open offers to close that one first', async () => {
    const { server } = await openCard();
    await press('Start visit');
    await press('Back');
    await openCustomer('Kiosk');

    await press('Start visit');
    await press('Close it and start');

    expect(getVisitBodies(server).slice(1)).toMatchObject([
      { outletId: '1', endedAt: expect.any(String) },
      { outletId: '2', endedAt: null },
    ]);
  });

  test('declining that offer leaves the other visit open', async () => {
    const { server } = await openCard();
    await press('Start visit');
    await press('Back');
    await openCustomer('Kiosk');

    await press('Start visit');
    await press('Cancel');

    expect(getVisitBodies(server)).toHaveLength(1);
  });

  test('a visit can be closed after its customer has left the snapshot', async () => {
    const { server, device } = await openCard();
    await press('Start visit');
    server.syncData.customers = [KIOSK];
    act(() => device.enterForeground());
    await advanceTime();

    await press(/^Close visit/);

    expect(screen.getByText('No longer your customer')).toBeOnTheScreen();
    expect(getVisitBodies(server).at(-1).endedAt).not.toBeNull();
  });
});

test('a closed shop takes cash but no orders or returns', async () => {
  await openCard({ active: false });

  expect(getButton('Order')).toBeDisabled();
  expect(getButton('Return')).toBeDisabled();
  expect(getButton('Cash')).toBeEnabled();
});

test("today's cash opens its receipt", async () => {
  const id = 'abcdef12-3456-4000-8000-000000000000';
  const payment = { id, outletId: '1', amount: 50, note: '', createdAt: new Date().toISOString() };
  await openCard({}, { payments: [{ ...payment, receiptNumber: 'ABCD-EF12-3456' }] });

  await press(/ABCD-EF12-3456/);

  expect(getButton(/Share/)).toBeOnTheScreen();
});

describe('usual order', () => {
  const catalog = Array.from({ length: 10 }, (_, index) =>
    buildProduct({ id: `${index}`, name: `Product ${index}` }),
  );
  const usualOrder = catalog.map(({ id }, index) => [id, index + 1]);

  const getSentLines = (server) =>
    server.getRequests('POST /documents')[0].body.lines.map(({ productId, qty }) => [productId, qty]);

  test('a usual 10-line order is approved in 3 taps from the card', async () => {
    const { server } = await openCard({ usualOrder }, { catalog });

    await press('Usual order');
    await press('Send');
    await press('Approve');

    expect(screen.getByText('Approved')).toBeOnTheScreen();
    expect(getSentLines(server)).toEqual(usualOrder);
  });

  test('a product that is no longer sold is left out', async () => {
    const { server } = await openCard(
      { usualOrder: usualOrder.slice(0, 2) },
      { catalog: [{ ...catalog[0], active: false }, catalog[1]] },
    );

    await press('Usual order');
    await press('Send');

    expect(getSentLines(server)).toEqual([['1', 2]]);
  });

  test('a second tap keeps an edited quantity', async () => {
    await openCard({ usualOrder }, { catalog });
    await press('Usual order');
    await typeText('Quantity of Product 0', '40');
    await press('Back');

    await press('Usual order');

    expect(screen.getByLabelText('Quantity of Product 0')).toHaveDisplayValue('40');
  });

  test('the draft is listed on the card', async () => {
    await openCard({ usualOrder }, { catalog });

    await press('Usual order');
    await press('Save Draft');

    expect(getButton('Draft')).toHaveTextContent(/10 products.*₼275.00/);
  });

  test('it waits while the stored catalog is loading', async () => {
    const { device } = await openCard({ usualOrder }, { catalog });
    const { getItem } = device.storage;
    device.storage.getItem = (key) => (key.includes('catalog@') ? new Promise(() => {}) : getItem(key));

    await restartApp(device);
    await openCustomer();

    expect(screen.getByText('Loading the catalog')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Usual order' })).toBeNull();
  });
});
