import { AppError } from '../../utils/errors';

const JSON_PATHS = { payment: '/payments', visit: '/visits', skip: '/stop-skips' };

const buildFormData = async ({ body, photoName }, camera) => {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body)) formData.append(name, value);
  if (!photoName) return formData;

  const photo = await camera.getUploadPart(photoName);
  if (!photo) throw new AppError('photo_missing', `photoName=${photoName} has no file`);
  formData.append('photo', photo);
  return formData;
};

/** Every endpoint here is idempotent on `body.id`, so an item can be sent any number of times. */
export const postOutboxItem = async (item, { api, camera }) =>
  item.kind === 'equipmentCheck'
    ? api.postForm('/equipment-checks', await buildFormData(item, camera))
    : api.post(JSON_PATHS[item.kind], item.body);
