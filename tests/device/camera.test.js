import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { camera } from '../../src/device/camera';
import { files, resetFileSystem } from '../support/fakeFileSystem';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => require('../support/fakeFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const ORIGINAL_URI = 'file:///cache/original.jpg';
const SCALED_URI = 'file:///cache/scaled.jpg';
const PICKER_RESULT = { canceled: false, assets: [{ uri: ORIGINAL_URI, width: 0, height: 0 }] };

/** Makes the camera return an image that decodes to `size`. */
const stubCapture = (size = { width: 4000, height: 3000 }) => {
  const saveAsync = jest.fn(async () => {
    files.set(SCALED_URI, 'scaled');
    return { uri: SCALED_URI };
  });
  const image = { ...size, saveAsync, release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  files.set(ORIGINAL_URI, 'original');
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);
  return { context, image };
};

beforeEach(resetFileSystem);

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
  [{ width: 1600, height: 1200 }, []],
])('a photo of %j is limited to a long edge of 1600 pixels', async (size, expectedCalls) => {
  const { context } = stubCapture(size);

  await camera.takePhoto();

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('a photo is saved as JPEG at 70% quality', async () => {
  const { image } = stubCapture();

  await camera.takePhoto();

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

test('only the scaled photo remains, outside the cache', async () => {
  stubCapture();

  const photoName = await camera.takePhoto();

  expect(camera.getPhotoUri(photoName)).toBe('file:///documents/photos/scaled.jpg');
  expect([...files]).toEqual([[camera.getPhotoUri(photoName), 'scaled']]);
});

test('a cancelled camera gives null', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.takePhoto()).toBeNull();
});

test('a pending photo is stored like any other', async () => {
  stubCapture();
  ImagePicker.getPendingResultAsync.mockResolvedValue(PICKER_RESULT);

  const photoName = await camera.getPendingPhoto();

  expect(files.get(camera.getPhotoUri(photoName))).toBe('scaled');
});

test.each([[null], [{ code: 'ERR_PICKER', message: 'failed' }]])(
  'the pending result %j gives null',
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await camera.getPendingPhoto()).toBeNull();
  },
);

test('the upload part is a File, which expo/fetch can read', async () => {
  stubCapture();
  const photoName = await camera.takePhoto();

  expect(await camera.getUploadPart(photoName)).toBeInstanceOf(File);
});

test('a missing photo has no upload part', async () => {
  expect(await camera.getUploadPart('missing.jpg')).toBeNull();
});

test('a copy remains after its original is deleted', async () => {
  stubCapture();
  const photoName = await camera.takePhoto();

  const copyName = await camera.copyPhoto(photoName);
  await camera.deletePhoto(photoName);

  expect([...files]).toEqual([[camera.getPhotoUri(copyName), 'scaled']]);
});

test('deleting a photo can be repeated', async () => {
  stubCapture();
  const photoName = await camera.takePhoto();

  await camera.deletePhoto(photoName);
  await camera.deletePhoto(photoName);

  expect(files.size).toBe(0);
});

test('a denied camera gives no permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await camera.requestPermission()).toBe(false);
});

test.each([
  [28, Platform.OS !== 'android'],
  [29, true],
])('with storage denied on OS version %d, the permission is %s', async (version, expected) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await camera.requestPermission()).toBe(expected);
});
