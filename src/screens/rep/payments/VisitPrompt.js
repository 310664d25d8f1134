import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import { useDialog } from '../../../context/DialogContext';
import { useWorkspace } from '../../../context/WorkspaceContext';

/** Shown in place of the payment form until a visit is open at `customer`. `otherVisit` is open elsewhere. */
const VisitPrompt = ({ customer, otherVisit }) => {
  const { t } = useTranslation();
  const { visits } = useWorkspace();
  const dialog = useDialog();

  const handleStart = async () => {
    try {
      if (otherVisit) await visits.close();
      await visits.start(customer);
    } catch (error) {
      dialog.showError(error, t('cashPayment.visitNotStarted'));
    }
  };

  return (
    <Screen
      title={t('cashPayment.title')}
      subtitle={customer.name}
      footer={
        <Button
          icon="location-outline"
          label={otherVisit ? t('cashPayment.switchVisit') : t('cashPayment.startVisit')}
          onPress={handleStart}
        />
      }
    >
      <ScrollContent>
        <EmptyState
          icon="storefront-outline"
          title={t('cashPayment.visitNeeded')}
          message={
            otherVisit?.outletName
              ? t('cashPayment.otherVisitHint', { name: otherVisit.outletName })
              : t(otherVisit ? 'errors.visit_open' : 'cashPayment.visitNeededHint')
          }
        />
      </ScrollContent>
    </Screen>
  );
};

export default VisitPrompt;
