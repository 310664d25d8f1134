import { screen } from '@testing-library/react-native';
import { launchAs, press, pressTab } from '../support/app';
import { buildOutlet, OWNER } from '../support/fixtures';
import { buildOtherRepOutlet, createAccountServer } from '../support/ownerFixtures';

jest.useFakeTimers();

/** Returns the device. */
const openRepresentative = async (outlets) => {
  const device = await launchAs(OWNER, createAccountServer({ outlets }));
  await pressTab('Representative');
  return device;
};

test('each representative is listed once, with their outlets', async () => {
  await openRepresentative([buildOutlet(), buildOtherRepOutlet(), buildOutlet({ id: '3', name: 'Bakery' })]);

  const names = screen
    .getAllByText(/^(Rep|Nigar|Corner shop|Kiosk|Bakery)$/)
    .map((text) => text.props.children);

  expect(names).toEqual(['Rep', 'Corner shop', 'Bakery', 'Nigar', 'Kiosk']);
});

test('Call opens the dialer', async () => {
  const device = await openRepresentative();

  await press('Call');

  expect(device.links.openUrl).toHaveBeenCalledWith('tel:+994502223344');
});

test("WhatsApp opens a local number with the country's code", async () => {
  const device = await openRepresentative([buildOtherRepOutlet()]);

  await press('Message');
  await press('WhatsApp');

  expect(device.links.openUrl).toHaveBeenCalledWith('https://wa.me/994554445566');
});

test('a phone without a dialer gets a message', async () => {
  const device = await openRepresentative();
  device.links.openUrl.mockRejectedValue(new Error('no handler for tel:'));

  await press('Call');

  expect(screen.getByText('This phone cannot call')).toBeOnTheScreen();
});
