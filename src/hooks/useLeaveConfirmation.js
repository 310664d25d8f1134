import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDialog } from '../context/DialogContext';

/** While `isEnabled`, leaving the screen needs confirming in the dialog that `getDialogProps` describes. */
export const useLeaveConfirmation = (isEnabled, getDialogProps) => {
  const navigation = useNavigation();
  const dialog = useDialog();

  usePreventRemove(isEnabled, async ({ data }) => {
    if (await dialog.confirm(getDialogProps())) navigation.dispatch(data.action);
  });
};
