import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { DOUBLE_TAP_MS } from '../../../config/limits';
import { useDialog } from '../../../context/DialogContext';
import { useDevice } from '../../../context/ServicesContext';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { useCustomer } from '../../../hooks/rep/useCustomers';
import { useOpenVisit } from '../../../hooks/rep/useFieldWork';
import { useVisitDuration } from '../../../hooks/rep/useVisitDuration';
import { useGuardedAction } from '../../../hooks/useGuardedAction';
import { sleep } from '../../../utils/async';

/** Starts a visit to the outlet, or closes the one that is open there. */
const VisitButton = ({ outletId }) => {
  const { t } = useTranslation();
  const { visits, format } = useWorkspace();
  const { haptics } = useDevice();
  const dialog = useDialog();
  const openVisit = useOpenVisit();
  const customer = useCustomer(outletId);
  const duration = useVisitDuration(openVisit);
  const isInVisit = openVisit?.outletId === outletId;

  const confirmSwitch = () =>
    dialog.confirm({
      icon: 'swap-horizontal',
      tone: 'warning',
      title: t('visit.otherOpen'),
      message: t('visit.otherOpenHint', { name: openVisit.outletName || t('route.formerCustomer') }),
      confirmLabel: t('visit.switch'),
    });

  const changeVisit = async () => {
    if (openVisit) await visits.close();
    if (!isInVisit) await visits.start(customer);
    haptics.playSuccess();
  };

  // Close appears where Start was, so the button waits until a double tap is over.
  const [handlePress, isBusy] = useGuardedAction(async () => {
    if (openVisit && !isInVisit && !(await confirmSwitch())) return;
    try {
      await Promise.all([changeVisit(), sleep(DOUBLE_TAP_MS)]);
    } catch (error) {
      dialog.showError(error, isInVisit ? t('visit.notClosed') : t('visit.notStarted'));
    }
  });

  return (
    <Button
      icon={isInVisit ? 'checkmark-circle-outline' : 'play-outline'}
      label={isInVisit ? format.join(t('visit.close'), duration) : t('visit.start')}
      isBusy={isBusy}
      onPress={handlePress}
    />
  );
};

export default VisitButton;
