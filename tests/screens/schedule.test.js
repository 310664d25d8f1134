import { screen } from '@testing-library/react-native';
import { colors } from '../../src/styles/theme';
import { getButton, launchAs, press, pressTab } from '../support/app';
import { buildDueItem, getDate, OWNER } from '../support/fixtures';
import { createAccountServer, WEDNESDAY_NOON } from '../support/ownerFixtures';

jest.useFakeTimers();

beforeEach(() => jest.setSystemTime(WEDNESDAY_NOON));

/** Takes the fields of each due item, and returns the server. */
const openSchedule = async (...dueItemFields) => {
  const dueItems = dueItemFields.map((fields, index) => buildDueItem({ id: String(index), ...fields }));
  const server = createAccountServer({ dueItems });
  await launchAs(OWNER, server);
  await pressTab('Schedule');
  return server;
};

test('acceptance check 3: an unpaid item dated yesterday is at the top in red', async () => {
  await openSchedule({ dueDate: getDate(0) }, { dueDate: getDate(-1), invoiceNumber: 'INV-2' });

  expect(screen.getAllByRole('button', { name: /INV-/ })[0]).toHaveTextContent(/1 day overdue.*INV-2/);
  expect(screen.getByText('1 day overdue')).toHaveStyle({ color: colors.danger });
});

test('a week shows the total of its items', async () => {
  await openSchedule({ dueDate: '2027-03-15' }, { dueDate: '2027-03-21', remainingAmount: 20.5 });

  expect(screen.root).toHaveTextContent(/15 Mar – 21 Mar₼120.50/);
});

test('a partly paid item shows its remaining amount', async () => {
  await openSchedule({ amount: 100, remainingAmount: 40 });

  expect(getButton(/INV-1/)).toHaveTextContent(/₼40.00INV-1of ₼100.00/);
});

test('items beyond 8 weeks are summed in one line', async () => {
  await openSchedule({}, { dueDate: getDate(70) }, { dueDate: getDate(90) });

  expect(screen.root).toHaveTextContent(/From 10 May₼200.002 later payments/);
});

test('an item opens its invoice', async () => {
  const server = await openSchedule({ invoiceId: '7' });

  await press(/INV-1/);

  expect(server.getRequests('GET /invoices/7')).toHaveLength(1);
});

test('an adjustment is listed but is not a button', async () => {
  await openSchedule({ invoiceId: null, invoiceNumber: null });

  expect(screen.getByText('Adjustment')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Adjustment/ })).toBeNull();
});

test('an account without due items has nothing to pay', async () => {
  await openSchedule();

  expect(screen.getByText('Nothing to pay in the next 8 weeks')).toBeOnTheScreen();
});
