import { screen } from '@testing-library/react-native';
import ar from '../../src/i18n/locales/ar.json';
import ka from '../../src/i18n/locales/ka.json';
import { launchApp, launchAs, openCustomer, press, restartApp } from '../support/app';
import { createFakeDevice } from '../support/fakeDevice';
import { createFakeServer } from '../support/fakeServer';
import { REP } from '../support/fixtures';

jest.useFakeTimers();

const chooseOnSignInScreen = async (languageName) => {
  await press('English');
  await press(languageName);
};

test('acceptance check 10: switching from English to Arabic mirrors the layout', async () => {
  const device = createFakeDevice(createFakeServer());
  await launchApp(device);

  await chooseOnSignInScreen('العربية');
  await restartApp(device);

  expect(device.localization.isRtl()).toBe(true);
  expect(screen.getByText(ar.signIn.ownerTagline, { exact: false })).toHaveStyle({ writingDirection: 'rtl' });
});

test('a switch between two left-to-right languages does not reload the app', async () => {
  const device = createFakeDevice(createFakeServer());
  await launchApp(device);

  await chooseOnSignInScreen('ქართული');

  expect(screen.getByText(ka.signIn.ownerTagline)).toBeOnTheScreen();
  expect(device.localization.reloadApp).not.toHaveBeenCalled();
});

test("the first language is the first of the phone's that the app has", async () => {
  const device = createFakeDevice(createFakeServer());
  device.localization.getPreferredLanguages.mockReturnValue(['de', 'ka', 'en']);

  await launchApp(device);

  expect(screen.getByText(ka.signIn.ownerTagline)).toBeOnTheScreen();
});

test('a phone that ignores the new direction is reloaded only once', async () => {
  const device = createFakeDevice(createFakeServer());
  device.localization.getPreferredLanguages.mockReturnValue(['ckb']);
  device.localization.setRtl = () => {};

  await launchApp(device);
  await restartApp(device);

  expect(device.localization.reloadApp).toHaveBeenCalledTimes(1);
});

test('the reload for Arabic keeps the sign-in, the drafts and the outbox', async () => {
  const device = await launchAs(REP, createFakeServer());
  await openCustomer();
  await press('Start visit');
  await press('Order');
  await press('Add Black tea');
  await restartApp(device);
  const readWork = () => [...device.storage.values].filter(([key]) => key.includes('/work/'));
  const work = readWork();

  await press('Settings');
  await press(/Language/);
  await press('العربية');
  await restartApp(device);

  expect(screen.getByRole('tab', { name: ar.tabs.route })).toBeOnTheScreen();
  expect(work).toHaveLength(2);
  expect(readWork()).toEqual(work);
});
