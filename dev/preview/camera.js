/** Draws a picture in place of taking one, and keeps it as a data URL. */

const PHOTO_KEY_PREFIX = 'photo/';

const drawPhoto = () => {
  const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 600 });
  const context = canvas.getContext('2d');
  const fillRectangle = (color, ...bounds) => {
    context.fillStyle = color;
    context.fillRect(...bounds);
  };
  fillRectangle('#d6dde6', 0, 0, 800, 600);
  fillRectangle('#1e40af', 250, 70, 300, 500);
  fillRectangle('#e0f2fe', 272, 150, 256, 380);
  ['#ef4444', '#f59e0b', '#22c55e', '#0ea5e9'].forEach((color, shelfIndex) => {
    for (let index = 0; index < 7; index += 1)
      fillRectangle(color, 284 + index * 34, 170 + shelfIndex * 90, 24, 66);
  });
  return canvas.toDataURL('image/jpeg', 0.7);
};

export const createCamera = ({ isPermitted, createId }) => {
  const getPhotoUri = (photoName) => localStorage.getItem(PHOTO_KEY_PREFIX + photoName);

  const storePhoto = (dataUrl) => {
    const photoName = `${createId()}.jpg`;
    localStorage.setItem(PHOTO_KEY_PREFIX + photoName, dataUrl);
    return photoName;
  };

  return {
    requestPermission: async () => isPermitted('camera'),
    takePhoto: async () => storePhoto(drawPhoto()),
    copyPhoto: async (photoName) => storePhoto(getPhotoUri(photoName)),
    getPendingPhoto: async () => null,
    getPhotoUri,
    getUploadPart: async (photoName) => (await fetch(getPhotoUri(photoName))).blob(),
    deletePhoto: async (photoName) => localStorage.removeItem(PHOTO_KEY_PREFIX + photoName),
  };
};
