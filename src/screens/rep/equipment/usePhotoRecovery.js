import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../../context/DialogContext';
import { useWorkspace } from '../../../context/WorkspaceContext';

/** Returns the representative to the equipment check if Android killed the app while the camera was open. */
export const usePhotoRecovery = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { equipmentChecks } = useWorkspace();
  const dialog = useDialog();

  useEffect(() => {
    const recovery = equipmentChecks.consumeRecovery();
    if (!recovery) return;
    navigation.navigate('Customer', { outletId: recovery.outletId });
    navigation.navigate('Equipment', { outletId: recovery.outletId });
    if (recovery.error) dialog.showError(recovery.error, t('equipment.photoNotSaved'));
  }, [equipmentChecks, navigation, dialog, t]);
};
