import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const MAX_LONG_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;

// A photo is known by its file name, since iOS moves the documents directory on an app update.
const getPhotoDirectory = () => new Directory(Paths.document, 'photos');
const getPhotoFile = (photoName) => new File(getPhotoDirectory(), photoName);

const storePickedPhoto = async (pickerResult) => {
  const [asset] = pickerResult?.assets ?? [];
  if (!asset) return null;

  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_LONG_EDGE_PIXELS) {
    context.resize({ [asset.width >= asset.height ? 'width' : 'height']: MAX_LONG_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  // The manipulator writes to the cache, which the OS may purge before the photo is sent.
  const file = new File(uri);
  getPhotoDirectory().create({ idempotent: true });
  await file.move(getPhotoDirectory());
  return file.name;
};

export const camera = {
  requestPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
  /** Resolves to the stored photo's name, or to null if the user cancels. */
  takePhoto: async () => storePickedPhoto(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })),
  /** Like `takePhoto`, for a photo taken after Android killed the app behind the camera. */
  getPendingPhoto: async () => storePickedPhoto(await ImagePicker.getPendingResultAsync()),
  getPhotoUri: (photoName) => getPhotoFile(photoName).uri,
  /** A part for FormData. expo/fetch refuses React Native's `{ uri, name, type }` form. */
  getUploadPart: async (photoName) => getPhotoFile(photoName),
  deletePhoto: async (photoName) => {
    const file = getPhotoFile(photoName);
    if (file.exists) file.delete();
  },
};
