/**
 * Takes equipment photos and queues a check once it has its photo and its condition.
 *
 * A photo file has one owner: `draftPhotos` until its condition is chosen, then its outbox item.
 *
 * @typedef {{ equipmentId: string, outletId: string, outletName: string, condition: ?string }} CheckTarget
 */
import { getToday } from '../domain/calendar';
import { isPhotoRequired, isTakenOn, listLocalChecks } from '../domain/equipment';
import { createSerialQueue } from '../utils/async';
import { createStore } from '../utils/store';

const CAMERA_TARGET_KEY = 'cameraTarget';

export const createEquipmentChecks = ({ company, device, snapshot, outbox, storage }) => {
  const { camera } = device;
  const draftStorage = storage.getScope('draftPhotos');
  const store = createStore({ draftPhotos: [] });
  // Two quick taps must not give one photo to two checks.
  const runSerially = createSerialQueue();
  let recovery = null;

  const getDraftPhotos = () => store.getState().draftPhotos;
  const findDraftPhoto = (equipmentId) => getDraftPhotos().find((draft) => draft.equipmentId === equipmentId);
  const listOtherDraftPhotos = (equipmentId) =>
    getDraftPhotos().filter((draft) => draft.equipmentId !== equipmentId);

  // A failed deletion costs only disk space.
  const deletePhoto = (photoName) => camera.deletePhoto(photoName).catch(() => {});

  const removeDraftPhoto = ({ equipmentId }) => {
    store.setState({ draftPhotos: listOtherDraftPhotos(equipmentId) });
    // After a failed write, the next launch or refresh removes it.
    return draftStorage.remove(equipmentId).catch(() => {});
  };

  const enqueueCheck = ({ equipmentId, outletId, outletName, condition }, photo = {}) => {
    const { photoName, takenAt = new Date().toISOString() } = photo;
    const body = { id: device.createId(), equipmentId, outletId, condition, takenAt };
    return outbox.enqueue({ kind: 'equipmentCheck', body, outletId, outletName, photoName });
  };

  const enqueueWithCopy = async (target, sourcePhotoName) => {
    const photoName = await camera.copyPhoto(sourcePhotoName);
    try {
      await enqueueCheck(target, { photoName });
    } catch (error) {
      await deletePhoto(photoName);
      throw error;
    }
  };

  const saveCondition = async (target) => {
    const draftPhoto = findDraftPhoto(target.equipmentId);
    const todayPhotoName = listLocalChecks(outbox.store.getState().items, target.equipmentId)
      .filter((check) => check.photoName && isTakenOn(check, getToday(company), company))
      .at(-1)?.photoName;

    if (draftPhoto) {
      await enqueueCheck(target, draftPhoto);
      await removeDraftPhoto(draftPhoto);
    } else if (!isPhotoRequired(target.condition)) await enqueueCheck(target);
    else if (todayPhotoName) await enqueueWithCopy(target, todayPhotoName);
    else return false;
    return true;
  };

  /** The photo becomes a draft first, so that it is kept if queueing fails. */
  const attachPhoto = async (target, photoName) => {
    const { equipmentId, outletId } = target;
    const replacedPhoto = findDraftPhoto(equipmentId);
    const draftPhoto = { equipmentId, outletId, photoName, takenAt: new Date().toISOString() };
    try {
      await draftStorage.write(equipmentId, draftPhoto);
    } catch (error) {
      await deletePhoto(photoName);
      throw error;
    }
    store.setState({ draftPhotos: [...listOtherDraftPhotos(equipmentId), draftPhoto] });
    if (replacedPhoto) await deletePhoto(replacedPhoto.photoName);
    if (target.condition) await saveCondition(target);
  };

  const receivePhoto = async (target, getPhotoName) => {
    try {
      const photoName = await getPhotoName();
      if (photoName) await runSerially(() => attachPhoto(target, photoName));
      return photoName !== null;
    } finally {
      // A leftover target does nothing, since the next launch finds no pending photo for it.
      await storage.remove(CAMERA_TARGET_KEY).catch(() => {});
    }
  };

  const recoverPendingPhoto = async (target) => {
    try {
      if (await receivePhoto(target, camera.getPendingPhoto)) recovery = { outletId: target.outletId };
    } catch (error) {
      recovery = { outletId: target.outletId, error };
    }
  };

  const isQueued = ({ photoName }) =>
    outbox.store.getState().items.some((item) => item.photoName === photoName);

  const isRegistered = ({ outletId, equipmentId }) =>
    snapshot.store
      .getState()
      .customersById.get(outletId)
      ?.equipment.some(({ id }) => id === equipmentId);

  return {
    store,

    /** Call it once the outbox is loaded. It also attaches a photo taken while Android had killed the app. */
    load: async () => {
      store.setState({ draftPhotos: await draftStorage.readAll() });
      await Promise.all(getDraftPhotos().filter(isQueued).map(removeDraftPhoto));
      const target = await storage.read(CAMERA_TARGET_KEY);
      if (target) await recoverPendingPhoto(target);
    },

    /** Returns `{ outletId, error? }` once if `load` found a pending photo, else null. */
    consumeRecovery: () => {
      const result = recovery;
      recovery = null;
      return result;
    },

    /**
     * Resolves to false if the user cancels. With a `condition`, the photo is queued at once.
     * @param {CheckTarget} target
     */
    takePhoto: async (target) => {
      await storage.write(CAMERA_TARGET_KEY, target);
      return receivePhoto(target, camera.takePhoto);
    },

    /**
     * Queues a check with the draft photo or with today's photo. Resolves to false if it still needs one.
     * @param {CheckTarget} target
     */
    saveCondition: (target) => runSerially(() => saveCondition(target)),

    /** Deletes the draft photos of equipment that the snapshot no longer has, which no screen can finish. */
    removeObsoletePhotos: () =>
      runSerially(async () => {
        if (!snapshot.store.getState().hasCustomers) return;
        for (const draftPhoto of getDraftPhotos().filter((draft) => !isRegistered(draft))) {
          await removeDraftPhoto(draftPhoto);
          await deletePhoto(draftPhoto.photoName);
        }
      }),
  };
};
