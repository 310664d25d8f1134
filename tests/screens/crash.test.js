import { screen } from '@testing-library/react-native';
import { launchAs, openCustomer, press, restartApp } from '../support/app';
import { createFakeDevice } from '../support/fakeDevice';
import { createFakeServer } from '../support/fakeServer';
import { REP } from '../support/fixtures';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

test('after a screen crashes, Reopen returns to the first tab', async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const server = createFakeServer();
  const device = createFakeDevice(server);
  device.maps.MapView = () => {
    throw new Error('map failure');
  };
  await launchAs(REP, server, device);
  await openCustomer();

  await press('Reopen');

  expect(screen.getByRole('tab', { name: 'Route' })).toBeSelected();
});

test('a launch that cannot read the storage can be retried', async () => {
  const device = await launchAs(REP, createFakeServer());
  jest.spyOn(device.storage, 'getItem').mockRejectedValueOnce(new Error('read failure'));
  await restartApp(device);

  await press('Reopen');

  expect(screen.getByRole('tab', { name: 'Route' })).toBeSelected();
});
