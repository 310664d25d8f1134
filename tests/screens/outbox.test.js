import { screen } from '@testing-library/react-native';
import { getReceiptNumber } from '../../src/domain/receiptNumber';
import {
  getButton,
  launchAs,
  openCustomer,
  press,
  pressInDialog,
  pressTab,
  restartApp,
  setOnline,
} from '../support/app';
import { REP } from '../support/fixtures';
import { createOutboxServer, FAULTS } from '../support/outboxServer';
import { openPaymentForm, recordCash } from '../support/paymentActions';

jest.useFakeTimers({ now: new Date('2027-03-10T08:00:00Z') });

const openOutbox = async (device) => {
  await restartApp(device);
  await press(/^Sync: /);
};

const openOutboxWithRefusedCash = async () => {
  const { server, device } = await openPaymentForm();
  server.faults.push(FAULTS.refusal);
  await recordCash('50');
  await openOutbox(device);
  return server;
};

test('an empty outbox says that there is nothing to send', async () => {
  await launchAs(REP, createOutboxServer());

  await press(/^Sync: Synced/);

  expect(screen.getByText('Nothing to send')).toBeOnTheScreen();
});

test('the sync badge counts the waiting items', async () => {
  const { device } = await openPaymentForm();
  await setOnline(device, false);
  await recordCash('50');

  await press('Done');
  await press('Back');
  await pressTab('Route');

  expect(getButton(/^Sync: 12:\d\d · 1 waiting$/)).toBeOnTheScreen();
});

test('refused cash shows its cause and its receipt number, and cannot be removed', async () => {
  const server = await openOutboxWithRefusedCash();

  expect(screen.getByText("The amount is over this shop's cash limit.")).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(getReceiptNumber(server.getWrites()[0].body.id)))).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
});

test('Try again sends a failed item', async () => {
  await openOutboxWithRefusedCash();

  await press('Try again');

  expect(getButton(/Cash ₼50.00/)).toHaveTextContent(/Synced/);
});

test("yesterday's unsent cash opens its receipt", async () => {
  const { device } = await openPaymentForm();
  await setOnline(device, false);
  await recordCash('50');
  jest.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);
  await openOutbox(device);

  await press(/Cash ₼50.00/);

  expect(getButton('Share receipt')).toBeOnTheScreen();
});

test('a refused visit is removed after a confirmation', async () => {
  const server = createOutboxServer();
  const device = await launchAs(REP, server);
  server.faults.push(FAULTS.refusal);
  await openCustomer();
  await press('Start visit');
  await openOutbox(device);

  await press('Remove');
  expect(screen.getByText('Remove it from this phone?')).toBeOnTheScreen();
  await pressInDialog('Remove');

  expect(screen.getByText('Nothing to send')).toBeOnTheScreen();
});
