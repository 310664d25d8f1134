import { fireEvent, screen } from '@testing-library/react-native';
import { getReceiptNumber } from '../../src/domain/receiptNumber';
import { advanceTime, launchAs, openCustomer, press, setOnline, typeText } from '../support/app';
import { fillDisk } from '../support/fieldWork';
import { buildCustomer, buildDueItem, getDate, REP } from '../support/fixtures';
import { createOutboxServer } from '../support/outboxServer';
import { openPaymentForm, recordCash } from '../support/paymentActions';

jest.useFakeTimers({ now: new Date('2027-03-10T08:00:00Z') });

test('acceptance check 9: offline cash shows as pending, then synced, and the balance drops by 50.00', async () => {
  const server = createOutboxServer();
  const device = await launchAs(REP, server);
  await setOnline(device, false);
  await openCustomer();
  await press('Start visit');
  await press('Cash');

  await recordCash('50.00');
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(server.getCustomer().balance).toBe(200);

  await setOnline(device, true);
  expect(screen.getByText('Synced')).toBeOnTheScreen();
  expect(server.getCustomer().balance).toBe(150);

  await press('Done');
  expect(screen.getByText('₼150.00')).toBeOnTheScreen();
});

test('without a visit, the screen offers to start one', async () => {
  await openPaymentForm({ visits: [] });
  expect(screen.queryByLabelText('Amount received')).toBeNull();

  await press('Start visit');

  expect(screen.getByLabelText('Amount received')).toBeOnTheScreen();
});

test.each([
  ['', 'Enter the amount you received'],
  ['0', 'The amount must be more than 0'],
  ['-5', 'Use digits only, like 1250 or 12.50'],
  ['1.250', 'This can be read two ways. Type it like 1250 or 1.25'],
  ['1234.567', 'Use at most 2 decimals'],
  ['1000000000000', 'This amount is too large'],
  ['10000.01', 'One payment from this shop can be up to ₼10,000.00'],
])('the amount "%s" is refused with "%s"', async (text, expectedMessage) => {
  await openPaymentForm();
  await typeText('Amount received', text);

  await press('Record payment');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});

test('the overdue chip fills in its amount and shows the balance after it', async () => {
  const dueItems = [buildDueItem({ dueDate: getDate(-1), remainingAmount: 60.5 })];
  await openPaymentForm({ customers: [buildCustomer({ balance: 200, dueItems })] });

  await press('Overdue ₼60.50');

  expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('60.50');
  expect(screen.getByText('₼139.50')).toBeOnTheScreen();
});

test('the confirmation shows the amount, and cancelling it records nothing', async () => {
  const { server } = await openPaymentForm();
  await typeText('Amount received', '12,50');

  await press('Record ₼12.50');
  expect(screen.getByText('Received ₼12.50?')).toBeOnTheScreen();
  await press('Cancel');

  expect(server.getWrites()).toEqual([]);
});

test('double taps on Record and Confirm record one payment', async () => {
  const { server } = await openPaymentForm();
  await typeText('Amount received', '50');

  for (const name of ['Record ₼50.00', 'Confirm']) {
    const button = screen.getByRole('button', { name });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();
  }

  expect(server.getWrites()).toHaveLength(1);
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});

describe('leaving with a typed amount', () => {
  beforeEach(async () => {
    await openPaymentForm();
    await typeText('Amount received', '50');
    await press('Back');
  });

  test('keeps the amount when it is cancelled', async () => {
    await press('Cancel');

    expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('50');
  });

  test('closes the form when it is confirmed', async () => {
    await press('Leave');

    expect(screen.queryByLabelText('Amount received')).toBeNull();
  });
});

test('a failed storage write gives an error and no receipt', async () => {
  const { server, device } = await openPaymentForm();
  fillDisk(device);

  await recordCash('50');
  expect(screen.getByText('Payment not recorded')).toBeOnTheScreen();
  await press('OK');

  expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('50');
  expect(screen.queryByText('Receipt number')).toBeNull();
  expect(server.getWrites()).toEqual([]);
});

test('the receipt is shared offline, with its number, amount and note', async () => {
  const { server, device } = await openPaymentForm();
  await setOnline(device, false);
  await typeText('Note', 'For <b>March</b>');
  await recordCash('50');

  await press('Share receipt');

  const sharedText = JSON.stringify(device.pdf.share.mock.calls);
  await setOnline(device, true);
  expect(sharedText).toContain(getReceiptNumber(server.getWrites()[0].body.id));
  expect(sharedText).toContain('₼50.00');
  expect(sharedText).toContain('For &lt;b&gt;March');
});
