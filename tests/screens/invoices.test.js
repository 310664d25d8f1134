import { fireEvent, screen } from '@testing-library/react-native';
import { sleep } from '../../src/utils/async';
import {
  advanceTime,
  getButton,
  launchAs,
  press,
  pressTab,
  restartApp,
  setOnline,
  typeText,
} from '../support/app';
import { Problem } from '../support/fakeServer';
import { buildOutlet, getDate, OWNER } from '../support/fixtures';
import { pickDate, scrollToEnd } from '../support/ledgerActions';
import {
  buildInvoice,
  buildInvoiceLine,
  createLedgerServer,
  getSharedPdf,
  listPdfValues,
} from '../support/ledgerFixtures';

jest.useFakeTimers({ now: new Date('2027-03-15T08:00:00Z') });

const SEARCH_LABEL = 'Invoice number or product';

const buildThreeInvoices = () => ['3', '2', '1'].map((id) => buildInvoice({ id }));

const openInvoices = async (serverData) => {
  const server = createLedgerServer(serverData);
  const device = await launchAs(OWNER, server);
  await pressTab('Invoices');
  return { server, device };
};

const openInvoice = async (fields) => {
  const { device } = await openInvoices({ invoices: [buildInvoice(fields)] });
  await press(/INV-1/);
  return device;
};

const listDisplayedNumbers = () =>
  screen.queryAllByText(/^INV-\d+$/).map((element) => element.props.children);

test('acceptance check 2: a search for the second invoice finds one, and Share opens a PDF', async () => {
  const { device } = await openInvoices({ invoices: buildThreeInvoices() });
  expect(listDisplayedNumbers()).toHaveLength(3);

  await typeText(SEARCH_LABEL, 'INV-2');
  await advanceTime();
  expect(listDisplayedNumbers()).toEqual(['INV-2']);
  await press(/INV-2/);
  await press('Share');

  expect(device.pdf.share).toHaveBeenCalledTimes(1);
  expect(getSharedPdf(device).fileName).toBe('Invoice-INV-2.pdf');
  expect(listPdfValues(getSharedPdf(device))).toEqual(
    expect.arrayContaining(['Supplier', 'Invoice (copy)', 'INV-2', 'Black tea', '₼118.00']),
  );
});

describe('the list', () => {
  test('says "No invoices yet" when there are none', async () => {
    await openInvoices();

    expect(screen.getByText('No invoices yet')).toBeOnTheScreen();
  });

  test('shows a failed read as an error with a retry, not as an empty list', async () => {
    const server = createLedgerServer();
    server.on('GET /invoices', () => Promise.reject(new Problem(500, 'internal')));
    await launchAs(OWNER, server);
    await pressTab('Invoices');

    expect(getButton('Try again')).toBeOnTheScreen();
    expect(screen.queryByText('No invoices yet')).toBeNull();
  });

  test('has a section for each month', async () => {
    await openInvoices({ invoices: [buildInvoice(), buildInvoice({ id: '2', date: '2026-12-31' })] });

    expect(screen.getByRole('heading', { name: 'March 2027' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
  });

  test('loads the next page at its end', async () => {
    const invoices = Array.from({ length: 41 }, (_, index) => buildInvoice({ id: String(index) }));
    const { server } = await openInvoices({ invoices });

    await scrollToEnd('INV-0');

    expect(server.getRequests('GET /invoices').at(-1).query.cursor).toBe('40');
  });

  test('loads the next page when its end is reached during a refresh', async () => {
    const invoices = Array.from({ length: 41 }, (_, index) => buildInvoice({ id: String(index) }));
    const { server, device } = await openInvoices({ invoices });
    const serverFetch = server.fetch;
    server.fetch = (url, options) => sleep(2_000).then(() => serverFetch(url, options));
    device.enterForeground();
    await advanceTime();

    await scrollToEnd('INV-0');
    await advanceTime(5_000);

    expect(server.getRequests('GET /invoices').at(-1).query.cursor).toBe('40');
  });

  test('filters by outlet', async () => {
    await openInvoices({
      outlets: [buildOutlet(), buildOutlet({ id: '2', name: 'Kiosk' })],
      invoices: [buildInvoice(), buildInvoice({ id: '2', outletId: '2' })],
    });

    await press('All outlets');
    await press('Kiosk');

    expect(listDisplayedNumbers()).toEqual(['INV-2']);
  });

  test('filters by custom dates', async () => {
    const dates = ['2027-02-21', '2027-02-20', '2027-02-01', '2027-01-31'];
    await openInvoices({ invoices: dates.map((date, index) => buildInvoice({ id: String(index), date })) });

    await press('All dates');
    await pickDate('From', '2027-02-01');
    await pickDate('To', '2027-02-20');
    await press('Show these dates');

    expect(listDisplayedNumbers()).toEqual(['INV-1', 'INV-2']);
  });

  test('shows credit notes apart, as negative amounts', async () => {
    const creditNote = buildInvoice({ id: '2', type: 'credit_note', status: 'paid', remainingAmount: 0 });
    await openInvoices({ invoices: [buildInvoice(), creditNote] });

    await press('Credit notes');

    expect(listDisplayedNumbers()).toEqual(['INV-2']);
    expect(screen.getByText('−₼118.00')).toBeOnTheScreen();
  });
});

describe('a search', () => {
  const search = async (text) => {
    await typeText(SEARCH_LABEL, text);
    await advanceTime();
  };

  test('sends one request for quick typing', async () => {
    const { server } = await openInvoices({ invoices: buildThreeInvoices() });

    for (const text of ['t', 'te', 'tea']) {
      fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), text);
      await advanceTime(100);
    }
    await advanceTime();

    const searchTexts = server.getRequests('GET /invoices').map(({ query }) => query.query);
    expect(searchTexts.filter(Boolean)).toEqual(['tea']);
  });

  test('covers all dates by default', async () => {
    await openInvoices({ invoices: [buildInvoice({ date: getDate(-900) })] });

    await search('tea');

    expect(listDisplayedNumbers()).toEqual(['INV-1']);
  });

  test('keeps to the chosen period', async () => {
    await openInvoices({ invoices: [buildInvoice(), buildInvoice({ id: '2', date: getDate(-31) })] });
    await press('All dates');
    await press('30 days');

    await search('tea');

    expect(listDisplayedNumbers()).toEqual(['INV-1']);
  });

  test('without a match offers to show all', async () => {
    await openInvoices({ invoices: buildThreeInvoices() });
    await search('coffee');

    await press('Show all');

    expect(listDisplayedNumbers()).toHaveLength(3);
  });

  test('is not stored on the phone', async () => {
    const { device } = await openInvoices({ invoices: buildThreeInvoices() });

    await search('coffee');

    expect(JSON.stringify([...device.storage.values])).not.toContain('coffee');
  });

  test('offline covers the numbers of the stored list', async () => {
    const { device } = await openInvoices({ invoices: buildThreeInvoices() });
    await setOnline(device, false);
    await restartApp(device);
    await pressTab('Invoices');

    await search('inv-2');

    expect(listDisplayedNumbers()).toEqual(['INV-2']);
    expect(screen.getByText(/Only the numbers of invoices saved/)).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  test('shows the discount, the VAT and what remains', async () => {
    await openInvoice({
      lines: [buildInvoiceLine({ price: 65, discount: 12 })],
      subtotal: 130,
      discountTotal: 12,
      status: 'partly_paid',
      remainingAmount: 40.1,
    });

    for (const text of ['2 × ₼65.00 per pack', '₼12.00 off', '₼130.00', '₼18.00', '₼77.90', '₼40.10']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('says how long an unpaid invoice is overdue', async () => {
    await openInvoice({ dueDate: getDate(-1) });

    expect(screen.getByText('1 day overdue')).toBeOnTheScreen();
  });

  test('does not call an invoice overdue on its due date', async () => {
    await openInvoice({ dueDate: getDate() });

    expect(screen.queryByText(/overdue/)).toBeNull();
  });

  test('puts every line of a long invoice in the PDF', async () => {
    const names = Array.from({ length: 542 }, (_, index) => `Product ${index}`);
    const device = await openInvoice({ lines: names.map((name) => buildInvoiceLine({ name })) });

    await press('Share');

    expect(listPdfValues(getSharedPdf(device)).filter((value) => /^Product \d/.test(value))).toEqual(names);
  });

  test('reports a PDF that could not be made', async () => {
    const device = await openInvoice();
    device.pdf.share.mockRejectedValue(new Error('print failed'));

    await press('Share');

    expect(screen.getByText('Could not share')).toBeOnTheScreen();
  });
});
