import { screen } from '@testing-library/react-native';
import { getButton, launchAs, openCustomer, press, pressTab, typeText } from '../support/app';
import { createFakeServer } from '../support/fakeServer';
import { buildCustomer, REP } from '../support/fixtures';

jest.useFakeTimers();

test('customers can be found by tax ID', async () => {
  const customers = [buildCustomer(), buildCustomer({ id: '2', name: 'Kiosk', ownerTaxId: '0200000002' })];
  await launchAs(REP, createFakeServer({ customers }));
  await pressTab('Customers');

  await typeText('Name, address or tax ID', '0200000002');

  expect(screen.getByText('Kiosk')).toBeOnTheScreen();
  expect(screen.queryByText('Corner shop')).toBeNull();
});

test('the customer card shows the edits to a draft that were made while it was hidden', async () => {
  await launchAs(REP, createFakeServer());
  await openCustomer();
  await press('Order');
  await press('Add Black tea');

  await press('Back');

  expect(getButton('1 product')).toBeOnTheScreen();
});
