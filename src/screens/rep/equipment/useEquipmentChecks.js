import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../../context/DialogContext';
import { useDevice } from '../../../context/ServicesContext';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { findLastCheck, isTakenOn } from '../../../domain/equipment';
import { useOutboxItems } from '../../../hooks/rep/useFieldWork';
import { useStore } from '../../../hooks/useStore';

/**
 * The customer's equipment as `entries`, and the actions on one of them.
 *
 * An entry's `missingPart` is `photo` or `condition` while its check is begun but not queued.
 */
export const useEquipmentChecks = (customer) => {
  const { t } = useTranslation();
  const { equipmentChecks, api, company, today } = useWorkspace();
  const { camera, haptics } = useDevice();
  const dialog = useDialog();
  const outboxItems = useOutboxItems();
  const { draftPhotos } = useStore(equipmentChecks.store);
  const [draftConditions, setDraftConditions] = useState({});

  const getPhotoSource = ({ photoName, remoteUrl }) => {
    if (photoName) return { uri: camera.getPhotoUri(photoName) };
    return remoteUrl ? api.getImageSource(remoteUrl) : null;
  };

  const buildEntry = (equipment) => {
    const lastCheck = findLastCheck(equipment, outboxItems);
    const todayCheck = lastCheck && isTakenOn(lastCheck, today, company) ? lastCheck : null;
    const entry = { ...equipment, lastCheck, todayCheck, condition: null, photoSource: null };
    const draftPhoto = draftPhotos.find((draft) => draft.equipmentId === equipment.id);
    const draftCondition = draftConditions[equipment.id];

    if (draftPhoto) return { ...entry, photoSource: getPhotoSource(draftPhoto), missingPart: 'condition' };
    if (draftCondition) return { ...entry, condition: draftCondition, missingPart: 'photo' };
    if (!todayCheck) return entry;
    return { ...entry, condition: todayCheck.condition, photoSource: getPhotoSource(todayCheck) };
  };

  const setDraftCondition = (entry, condition) =>
    setDraftConditions((conditions) => ({ ...conditions, [entry.id]: condition }));

  const buildTarget = (entry, condition) => ({
    equipmentId: entry.id,
    outletId: customer.id,
    outletName: customer.name,
    condition,
  });

  const takePhoto = async (entry) => {
    try {
      if (!(await camera.requestPermission())) {
        await dialog.offerSettings({
          icon: 'camera-outline',
          title: t('equipment.cameraDenied'),
          message: t('equipment.cameraDeniedHint'),
        });
      } else if (await equipmentChecks.takePhoto(buildTarget(entry, entry.condition))) {
        setDraftCondition(entry, null);
        if (entry.condition) haptics.playSuccess();
      }
    } catch (error) {
      dialog.showError(error, t('equipment.photoNotSaved'));
    }
  };

  const chooseCondition = async (entry, condition) => {
    if (entry.missingPart !== 'condition' && condition === entry.todayCheck?.condition) {
      setDraftCondition(entry, null);
      return;
    }
    try {
      const isQueued = await equipmentChecks.saveCondition(buildTarget(entry, condition));
      setDraftCondition(entry, isQueued ? null : condition);
      if (isQueued) haptics.playSuccess();
    } catch (error) {
      dialog.showError(error, t('equipment.checkNotSaved'));
    }
  };

  return { entries: (customer?.equipment ?? []).map(buildEntry), takePhoto, chooseCondition };
};
