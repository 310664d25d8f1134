import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

const MAX_LONG_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;
const ANDROID_9_API_LEVEL = 28;

// A photo is known by its file name, since iOS moves the documents directory on an app update.
const getPhotoDirectory = () => new Directory(Paths.document, 'photos');
const getPhotoFile = (photoName) => new File(getPhotoDirectory(), photoName);

const deleteFile = (file) => {
  if (file.exists) file.delete();
};

/** Resolves to the URI of a scaled JPEG in the cache. */
const compressImage = async (uri) => {
  const context = ImageManipulator.manipulate(uri);
  // The decoded image is upright, and its size is known even where the picker reports 0.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_LONG_EDGE_PIXELS) {
    context.resize({ [original.width >= original.height ? 'width' : 'height']: MAX_LONG_EDGE_PIXELS });
  }
  const scaled = await context.renderAsync();
  const result = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  // A 12-megapixel bitmap holds 48 MB of native memory until it is released or garbage-collected.
  [context, original, scaled].forEach((sharedObject) => sharedObject.release());
  return result.uri;
};

const storePickedPhoto = async (pickerResult) => {
  const [asset] = pickerResult?.assets ?? [];
  if (!asset) return null;

  // The OS may purge the cache before the photo is sent.
  const file = new File(await compressImage(asset.uri));
  deleteFile(new File(asset.uri));
  getPhotoDirectory().create({ idempotent: true });
  await file.move(getPhotoDirectory());
  return file.name;
};

const requestPermission = async () => {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  // Up to Android 9, the picker refuses to open the camera without write access to storage.
  const needsStorage = Platform.OS === 'android' && Platform.Version <= ANDROID_9_API_LEVEL;
  if (!granted || !needsStorage) return granted;
  return (await ImagePicker.requestMediaLibraryPermissionsAsync(true)).granted;
};

export const camera = {
  requestPermission,
  /** Resolves to the stored photo's name, or to null if the user cancels. */
  takePhoto: async () => storePickedPhoto(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })),
  /** Like `takePhoto`, for a photo taken after Android killed the app while the camera was open. */
  getPendingPhoto: async () => storePickedPhoto(await ImagePicker.getPendingResultAsync()),
  /** Resolves to the copy's name. */
  copyPhoto: async (photoName) => {
    const copy = getPhotoFile(`${randomUUID()}.jpg`);
    await getPhotoFile(photoName).copy(copy);
    return copy.name;
  },
  getPhotoUri: (photoName) => getPhotoFile(photoName).uri,
  /** A FormData part, or null if the file is missing. expo/fetch rejects React Native's `{ uri }` form. */
  getUploadPart: async (photoName) => {
    const file = getPhotoFile(photoName);
    return file.exists ? file : null;
  },
  deletePhoto: async (photoName) => deleteFile(getPhotoFile(photoName)),
};
