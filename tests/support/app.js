/** Drives the whole app as a user does. Call `jest.useFakeTimers()` in the test file. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createFakeDevice } from './fakeDevice';
import { PASSWORD } from './fakeServer';

/** Lets promises, animations and short timers finish. */
export const advanceTime = (durationMs = 500) => act(() => jest.advanceTimersByTimeAsync(durationMs));

export const getButton = (name) => screen.getByRole('button', { name });

export const press = async (name, role = 'button') => {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
};

/** A dialog renders last, and its button can have the same name as the one that opened it. */
export const pressInDialog = async (name) => {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime();
};

export const pressTab = (name) => press(name, 'tab');

export const typeText = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
};

export const setOnline = async (device, isOnline) => {
  act(() => device.setOnline(isOnline));
  await advanceTime();
};

export const launchApp = async (device) => {
  render(<App device={device} />);
  await advanceTime();
};

/** Only what the device stored survives. */
export const restartApp = async (device) => {
  screen.unmount();
  await launchApp(device);
};

export const signIn = async (user, password = PASSWORD) => {
  const isOwner = user.role === 'owner';
  await press(isOwner ? 'Shop owner' : 'Representative', 'radio');
  await typeText(isOwner ? 'Tax ID' : 'Login', user.login);
  await typeText('Password', password);
  await press('Sign in');
};

export const signOut = async () => {
  await press('Settings');
  await press('Sign out');
  await pressInDialog('Sign out');
};

/** Returns the device. */
export const launchAs = async (user, server, device = createFakeDevice(server)) => {
  await launchApp(device);
  await signIn(user);
  return device;
};

export const openCustomer = async (name = 'Corner shop') => {
  await pressTab('Customers');
  await press(new RegExp(name));
};
