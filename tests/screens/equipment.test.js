import { fireEvent, screen, within } from '@testing-library/react-native';
import { advanceTime, getButton, launchAs, openCustomer, press, restartApp, setOnline } from '../support/app';
import { COOLER, createEquipmentServer, getUploadedChecks } from '../support/equipment';
import { Problem } from '../support/fakeServer';
import { buildProduct, REP } from '../support/fixtures';

jest.useFakeTimers();

const openEquipment = async () => {
  await openCustomer();
  await press('Equipment');
};

const launchEquipment = async (syncData) => {
  const server = createEquipmentServer(syncData);
  const device = await launchAs(REP, server);
  await openEquipment();
  return { server, device };
};

const getCondition = (label) =>
  within(screen.getByLabelText('Condition of Cooler')).getByRole('radio', { name: label });

const chooseCondition = async (label) => {
  fireEvent.press(getCondition(label));
  await advanceTime();
};

const takePhoto = () => press('Take photo of Cooler');

/** Opens the camera, kills the app, and launches it with `getPendingPhoto`. */
const killAppWhileCameraIsOpen = async (device, getPendingPhoto = async () => 'pending.jpg') => {
  device.camera.takePhoto.mockReturnValueOnce(new Promise(() => {}));
  await takePhoto();
  device.camera.getPendingPhoto.mockImplementationOnce(getPendingPhoto);
  await restartApp(device);
  await advanceTime();
};

test('acceptance check 11: with the camera denied, Take photo shows the Settings prompt', async () => {
  const { device } = await launchEquipment();
  device.camera.requestPermission.mockResolvedValue(false);

  await takePhoto();
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  await press('Open Settings');

  expect(device.links.openSettings).toHaveBeenCalled();
  expect(device.camera.takePhoto).not.toHaveBeenCalled();
  expect(screen.getByText('0 of 2 checked')).toBeOnTheScreen();
});

test('offline, a photo with its condition waits, and is uploaded on reconnect', async () => {
  const { server, device } = await launchEquipment();
  await setOnline(device, false);

  await takePhoto();
  await chooseCondition('OK');
  expect(screen.getByText('1 of 2 checked')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  await setOnline(device, true);

  expect(screen.getByText('Synced')).toBeOnTheScreen();
  expect(getUploadedChecks(server)).toMatchObject([
    { equipmentId: '7', outletId: '1', condition: 'ok', photo: 'contents of photo.jpg' },
  ]);
});

test('a condition chosen first waits for its photo', async () => {
  const { server } = await launchEquipment();

  await chooseCondition('Damaged');
  expect(screen.getByText('Take a photo to finish this check.')).toBeOnTheScreen();
  await takePhoto();

  expect(getUploadedChecks(server)).toMatchObject([{ condition: 'damaged', photo: 'contents of photo.jpg' }]);
});

test('a double tap on Missing queues one check, without a photo', async () => {
  const { server } = await launchEquipment();

  fireEvent.press(getCondition('Missing'));
  await chooseCondition('Missing');

  expect(getUploadedChecks(server).map(({ condition, photo }) => [condition, photo])).toEqual([
    ['missing', undefined],
  ]);
});

test('a retake queues a new check with the same condition', async () => {
  const { server, device } = await launchEquipment();
  await takePhoto();
  await chooseCondition('OK');
  device.camera.takePhoto.mockResolvedValue('second.jpg');

  await press('Retake photo of Cooler');

  expect(getUploadedChecks(server)[1]).toMatchObject({ condition: 'ok', photo: 'contents of second.jpg' });
});

test('a refused check shows its cause', async () => {
  const { server } = await launchEquipment();
  server.on('POST /equipment-checks', () => {
    throw new Problem(422, 'invalid_photo');
  });

  await takePhoto();
  await chooseCondition('OK');

  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  expect(screen.getByText('The photo could not be read.')).toBeOnTheScreen();
});

test('a camera failure is shown', async () => {
  const { device } = await launchEquipment();
  device.camera.takePhoto.mockRejectedValue(new Error('no camera app'));

  await takePhoto();

  expect(screen.getByText('Photo not saved')).toBeOnTheScreen();
});

test('an earlier check is shown, and does not count for today', async () => {
  const lastCheck = { id: 'earlier', condition: 'damaged', takenAt: '2020-03-31T20:30:00Z', remoteUrl: null };
  await launchEquipment({ equipment: [{ ...COOLER, lastCheck }] });

  expect(screen.getByText(/^Last check 1 Apr 2020 · Damaged$/)).toBeOnTheScreen();
  expect(screen.getByText('0 of 1 checked')).toBeOnTheScreen();
});

test('an outlet without equipment says so', async () => {
  await launchEquipment({ equipment: [] });

  expect(screen.getByText('No equipment here')).toBeOnTheScreen();
});

test('leaving a photo without a condition asks first, and keeps the photo', async () => {
  const { device } = await launchEquipment();
  await takePhoto();

  await press('Back');
  await press('Leave anyway');
  await restartApp(device);
  await openEquipment();

  expect(screen.getByTestId('equipment-photo', { hidden: true })).toHaveProp('source', {
    uri: 'file:///photos/photo.jpg',
  });
});

test('killed while the camera is open, the app returns to the check and queues the photo', async () => {
  const { server, device } = await launchEquipment();
  await chooseCondition('Damaged');

  await killAppWhileCameraIsOpen(device);

  expect(screen.getByText('1 of 2 checked')).toBeOnTheScreen();
  expect(getUploadedChecks(server)).toMatchObject([
    { equipmentId: '7', condition: 'damaged', photo: 'contents of pending.jpg' },
  ]);
});

test('a pending photo that cannot be read is reported', async () => {
  const { device } = await launchEquipment();

  await killAppWhileCameraIsOpen(device, () => Promise.reject(new Error('unreadable')));

  expect(screen.getByText('Photo not saved')).toBeOnTheScreen();
});

test('an open visit and a 12-line draft survive the app being killed while the camera is open', async () => {
  const catalog = Array.from({ length: 12 }, (_, index) =>
    buildProduct({ id: `${index + 1}`, name: `Tea ${index + 1}` }),
  );
  const server = createEquipmentServer({ catalog });
  server.syncData.customers[0].usualOrder = catalog.map(({ id }) => [id, 2]);
  const device = await launchAs(REP, server);
  await setOnline(device, false);
  await openCustomer();
  await press('Start visit');
  await press(/Usual order/);
  await press('Save Draft');
  await press('Equipment');

  await killAppWhileCameraIsOpen(device);
  await chooseCondition('OK');
  await press('Back');

  expect(getButton(/Close visit/)).toBeOnTheScreen();
  await press('Order');
  expect(screen.getByText('12 products')).toBeOnTheScreen();
  expect(getButton(/Review order/)).toBeOnTheScreen();
});
