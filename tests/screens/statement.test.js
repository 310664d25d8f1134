import { screen } from '@testing-library/react-native';
import { getButton, launchAs, press, restartApp, setOnline } from '../support/app';
import { buildOutlet, OWNER } from '../support/fixtures';
import { pickDate } from '../support/ledgerActions';
import {
  buildInvoice,
  buildLedgerEntry,
  createLedgerServer,
  getSharedPdf,
  listPdfValues,
} from '../support/ledgerFixtures';

jest.useFakeTimers();

beforeEach(() => jest.setSystemTime(new Date('2027-03-15T08:00:00Z')));

const STATEMENT = {
  openingBalance: 100,
  closingBalance: 85,
  invoices: [buildInvoice()],
  entries: [
    buildLedgerEntry({ id: '2', date: '2027-03-12', amount: 25, runningBalance: 85, invoiceId: '1' }),
    buildLedgerEntry({ id: '1', date: '2027-03-10', type: 'payment', amount: 40, runningBalance: 60 }),
  ],
};

const buildEntries = (entryCount, fields) =>
  Array.from({ length: entryCount }, (_, index) =>
    buildLedgerEntry({ id: String(index), reference: `REF-${entryCount - index}`, ...fields }),
  );

const openStatement = async (serverData = STATEMENT) => {
  const server = createLedgerServer(serverData);
  const device = await launchAs(OWNER, server);
  await press(/Corner shop/);
  return { server, device };
};

describe('the statement', () => {
  test('shows the opening balance, and each change with its running balance', async () => {
    await openStatement();

    expect(screen.getByText('₼100.00')).toBeOnTheScreen();
    expect(getButton(/Purchase/)).toHaveTextContent(/\+₼25\.0012 Mar₼85\.00/);
    expect(screen.getByText('−₼40.00')).toBeOnTheScreen();
    expect(screen.getByText('₼60.00')).toBeOnTheScreen();
  });

  test('shows a negative balance as credit', async () => {
    const entries = [buildLedgerEntry({ type: 'payment', amount: 30, runningBalance: -20 })];
    await openStatement({ entries, openingBalance: 10, closingBalance: -20 });

    expect(screen.getByText('₼20.00 in credit')).toBeOnTheScreen();
    expect(screen.getByText('in credit · 15 Mar')).toBeOnTheScreen();
  });

  test('opens the invoice of a purchase', async () => {
    await openStatement();

    await press(/Purchase/);

    expect(screen.getByText('Black tea')).toBeOnTheScreen();
  });

  test('asks for the outlet and the chosen preset', async () => {
    const { server } = await openStatement();

    await press('3 months');

    const expectedQuery = { outletId: '1', from: '2026-12-15', to: '2027-03-15' };
    expect(server.getRequests('GET /ledger').at(-1).query).toMatchObject(expectedQuery);
  });

  test('keeps the first date from passing the last', async () => {
    await openStatement();
    await press('Dates');
    await pickDate('To', '2027-03-01');

    await press(/^From/);

    expect(screen.getByTestId('date-picker').props.maxDate).toBe('2027-03-01');
  });

  test('keeps the last date between the first and today', async () => {
    await openStatement();
    await press('Dates');

    await press(/^To\b/);

    expect(screen.getByTestId('date-picker').props).toMatchObject({
      minDate: '2027-02-13',
      maxDate: '2027-03-15',
    });
  });

  test('offline on a later day, keeps the dates that its balances belong to', async () => {
    const { device } = await openStatement();
    await setOnline(device, false);
    jest.setSystemTime(new Date('2027-03-20T08:00:00Z'));
    await restartApp(device);

    await press(/Corner shop/);

    expect(screen.getByText('13 Feb')).toBeOnTheScreen();
    expect(screen.getByText('15 Mar')).toBeOnTheScreen();
  });
});

describe('the PDF', () => {
  test('covers the pages that are not loaded, oldest first', async () => {
    const { device } = await openStatement({ entries: buildEntries(250) });

    await press('Share');

    const references = listPdfValues(getSharedPdf(device)).filter((value) => value.startsWith('REF-'));
    expect(references).toEqual(Array.from({ length: 250 }, (_, index) => `REF-${index + 1}`));
  });

  test('is shared offline when the whole range is loaded', async () => {
    const { device } = await openStatement();
    await setOnline(device, false);

    await press('Share');

    expect(listPdfValues(getSharedPdf(device)).join('|')).toContain(
      'Opening balance|₼100.00|Purchases|+₼25.00|Payments|−₼40.00|Closing balance|₼85.00',
    );
  });

  test('is refused offline when part of the range is not loaded', async () => {
    const { device } = await openStatement({ entries: buildEntries(41) });
    await setOnline(device, false);

    await press('Share');

    expect(screen.getByText('Could not share')).toBeOnTheScreen();
    expect(device.pdf.share).not.toHaveBeenCalled();
  });
});

describe('the payment record', () => {
  const openPayments = async (entries) => {
    const outlets = [buildOutlet({ lastPayment: { date: '2027-03-10', amount: 7 } })];
    await launchAs(OWNER, createLedgerServer({ outlets, entries }));
    await press(/Last payment/);
  };

  test("totals each month's payments across outlets", async () => {
    await openPayments([
      buildLedgerEntry({ id: '4', type: 'purchase', amount: 500 }),
      buildLedgerEntry({ id: '3', type: 'payment', amount: 0.1 }),
      buildLedgerEntry({ id: '2', type: 'payment', amount: 0.2, outletId: '2', outletName: 'Kiosk' }),
      buildLedgerEntry({ id: '1', type: 'payment', amount: 9, date: '2027-02-28' }),
    ]);

    expect(screen.getByText('Kiosk')).toBeOnTheScreen();
    expect(screen.getByText('₼0.30')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
  });

  test('shows no total for a month that is partly loaded', async () => {
    await openPayments(buildEntries(41, { type: 'payment', amount: 1 }));

    expect(screen.getByRole('heading', { name: 'March 2027' })).toBeOnTheScreen();
    expect(screen.queryByText('₼40.00')).toBeNull();
  });
});
