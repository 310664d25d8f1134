import { COOLER, createEquipmentServer, getUploadedChecks } from '../support/equipment';
import { createFakeDevice } from '../support/fakeDevice';
import { DAY_MS } from '../support/fieldWork';
import { buildCustomer, OTHER_REP, REP } from '../support/fixtures';
import { flushPromises, launchServices, signInTo } from '../support/services';

jest.useFakeTimers();

const TARGET = { equipmentId: COOLER.id, outletId: '1', outletName: 'Corner shop', condition: null };

let server;
let device;
let services;

const getChecks = () => services.getWorkspace().equipmentChecks;
const getDraftPhotoNames = () =>
  getChecks()
    .store.getState()
    .draftPhotos.map((draft) => draft.photoName);
const takePhoto = (condition = null) => getChecks().takePhoto({ ...TARGET, condition });
const saveCondition = (condition) => getChecks().saveCondition({ ...TARGET, condition });

const restartServices = async () => {
  services.stop();
  services = await launchServices(device);
};

const failWritesTo = (keyPart) =>
  jest.spyOn(device.storage, 'setItem').mockImplementation(async (key, value) => {
    if (key.includes(keyPart)) throw new Error('disk full');
    device.storage.values.set(key, value);
  });

beforeEach(async () => {
  jest.setSystemTime(new Date('2026-03-10T08:00:00Z'));
  server = createEquipmentServer();
  device = createFakeDevice(server);
  services = await launchServices(device);
  await signInTo(services, REP);
});

afterEach(() => services.stop());

test('a changed condition queues a new check with its own copy of the photo', async () => {
  await takePhoto('ok');

  await saveCondition('damaged');
  await flushPromises();

  const [first, second] = getUploadedChecks(server);
  expect(second).toMatchObject({ condition: 'damaged', photo: 'contents of copy-of-photo.jpg' });
  expect(second.id).not.toBe(first.id);
});

test("yesterday's photo is not reused for today's check", async () => {
  await takePhoto('ok');
  jest.setSystemTime(Date.now() + DAY_MS);

  expect(await saveCondition('damaged')).toBe(false);
});

test('a retake deletes the draft photo that it replaces', async () => {
  await takePhoto();
  device.camera.takePhoto.mockResolvedValue('second.jpg');

  await takePhoto();

  expect(getDraftPhotoNames()).toEqual(['second.jpg']);
  expect(device.camera.deletePhoto.mock.calls).toEqual([['photo.jpg']]);
});

test('a cancelled retake keeps the draft photo', async () => {
  await takePhoto();
  device.camera.takePhoto.mockResolvedValue(null);

  await takePhoto();

  expect(getDraftPhotoNames()).toEqual(['photo.jpg']);
});

test('a photo is kept as a draft when its check cannot be stored', async () => {
  failWritesTo('/outbox/');

  await expect(takePhoto('ok')).rejects.toMatchObject({ code: 'storage' });

  expect(getDraftPhotoNames()).toEqual(['photo.jpg']);
});

test('a photo that cannot be recorded leaves no file', async () => {
  failWritesTo('/draftPhotos/');

  await expect(takePhoto()).rejects.toMatchObject({ code: 'storage' });

  expect(device.camera.deletePhoto).toHaveBeenCalledWith('photo.jpg');
});

test('a copy whose check cannot be stored leaves no file', async () => {
  await takePhoto('ok');
  failWritesTo('/outbox/');

  await expect(saveCondition('damaged')).rejects.toMatchObject({ code: 'storage' });

  expect(device.camera.deletePhoto.mock.calls).toEqual([['copy-of-photo.jpg']]);
});

test('a queued photo is no draft after a restart, though its draft record was left', async () => {
  await takePhoto();
  jest.spyOn(device.storage, 'multiRemove').mockRejectedValueOnce(new Error('killed'));
  await saveCondition('ok');

  await restartServices();

  expect(getDraftPhotoNames()).toEqual([]);
});

test('the draft photo of equipment that is no longer registered is deleted', async () => {
  await takePhoto();
  server.syncData.customers = [buildCustomer()];

  await services.getWorkspace().refresh();

  expect(device.camera.deletePhoto).toHaveBeenCalledWith('photo.jpg');
});

test('a draft photo counts as unsent work', async () => {
  await takePhoto();

  expect(services.getWorkspace().countUnsentItems()).toBe(1);
});

test('another user of the phone does not see a draft photo', async () => {
  await takePhoto();

  await services.session.signOut();
  await signInTo(services, OTHER_REP);

  expect(getDraftPhotoNames()).toEqual([]);
});

test('a launch with no pending photo recovers nothing', async () => {
  device.camera.takePhoto.mockReturnValue(new Promise(() => {}));
  takePhoto('ok');
  await flushPromises();

  await restartServices();

  expect(getChecks().consumeRecovery()).toBeNull();
});
