import { screen } from '@testing-library/react-native';
import { launchApp, launchAs, press, restartApp, setOnline, signIn, signOut, typeText } from '../support/app';
import { createFakeDevice } from '../support/fakeDevice';
import { createFakeServer, Problem } from '../support/fakeServer';
import { buildOutlet, buildPage, COMPANY, OWNER } from '../support/fixtures';

jest.useFakeTimers();

const createOwnerServer = () => {
  const server = createFakeServer();
  server.on(
    'GET /outlets',
    buildPage([buildOutlet({ balance: 120 }), buildOutlet({ id: '2', name: 'Kiosk', balance: 80.5 })]),
  );
  return server;
};

test('acceptance check 1: the total debt of 120.00 and 80.50 is 200.50', async () => {
  await launchAs(OWNER, createOwnerServer());

  expect(screen.getByText('₼200.50')).toBeOnTheScreen();
});

test('a wrong password shows "Invalid credentials"', async () => {
  await launchApp(createFakeDevice(createOwnerServer()));

  await signIn(OWNER, 'wrong password');

  expect(screen.getByText('Invalid credentials')).toBeOnTheScreen();
});

test('a first sign-in without a connection shows "Connection needed to sign in"', async () => {
  const device = createFakeDevice(createOwnerServer());
  device.setOnline(false);

  await launchAs(OWNER, null, device);

  expect(screen.getByText('Connection needed to sign in')).toBeOnTheScreen();
});

test('a tax ID of 8 digits is refused beside its field', async () => {
  await launchAs({ ...OWNER, login: '12345678' }, createOwnerServer());

  expect(screen.getByText('A tax ID has 9 to 12 digits')).toBeOnTheScreen();
});

test('a tax ID typed in Arabic digits keeps its leading zero', async () => {
  const server = createOwnerServer();

  await launchAs({ ...OWNER, login: '٠١٠٠٠٠٠٠٠١' }, server);

  expect(server.getRequests('POST /auth/login')[0].body.login).toBe('0100000001');
});

test('a password that matches two suppliers asks which one', async () => {
  const server = createOwnerServer();
  const suppliers = [
    { id: 'first', name: 'First supplier' },
    { id: 'second', name: 'Second supplier' },
  ];
  server.on('POST /auth/login', ({ body }) => {
    if (!body.companyId) throw new Problem(409, 'supplier_choice_required', { suppliers });
    return { token: 'token-1', user: OWNER, company: COMPANY };
  });
  await launchAs(OWNER, server);

  await press('Second supplier');

  expect(server.getRequests('POST /auth/login')[1].body.companyId).toBe('second');
});

test('a later launch opens offline with the last loaded data', async () => {
  const device = await launchAs(OWNER, createOwnerServer());
  await setOnline(device, false);

  await restartApp(device);

  expect(screen.getByText('₼200.50')).toBeOnTheScreen();
});

test('a revoked token asks for sign-in again', async () => {
  const server = createOwnerServer();
  const device = await launchAs(OWNER, server);
  server.on('GET /auth/me', () => Promise.reject(new Problem(401, 'unauthenticated')));

  await restartApp(device);

  expect(screen.getByText('You were signed out. Sign in again to continue.')).toBeOnTheScreen();
});

test('sign-out leaves nothing of the account on the phone', async () => {
  const device = await launchAs(OWNER, createOwnerServer());

  await signOut();

  expect([...device.storage.values, ...device.secureStore.values]).toEqual([]);
});

test('sign-out deletes the shared PDFs', async () => {
  const device = await launchAs(OWNER, createOwnerServer());

  await signOut();

  expect(device.pdf.deleteSharedFiles).toHaveBeenCalled();
});

describe('change password', () => {
  const changePassword = async (server, repeatedPassword = 'new password') => {
    const device = await launchAs(OWNER, server);
    await press('Settings');
    await press('Change password');
    await typeText('Current password', 'old password');
    await typeText('New password', 'new password');
    await typeText('Repeat new password', repeatedPassword);
    await press('Save password');
    return device;
  };

  test('stores the new token', async () => {
    const server = createOwnerServer();
    server.on('POST /auth/password', { token: 'new-token' });

    const device = await changePassword(server);

    expect([...device.secureStore.values.values()]).toEqual(['new-token']);
  });

  test('shows a wrong current password beside its field', async () => {
    const server = createOwnerServer();
    server.on('POST /auth/password', () => Promise.reject(new Problem(422, 'wrong_password')));

    await changePassword(server);

    expect(screen.getByText('This is not your current password')).toBeOnTheScreen();
  });

  test('refuses a repetition that differs', async () => {
    await changePassword(createOwnerServer(), 'another password');

    expect(screen.getByText('The passwords do not match')).toBeOnTheScreen();
  });
});
