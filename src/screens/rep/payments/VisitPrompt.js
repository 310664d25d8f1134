import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import VisitButton from '../customers/VisitButton';

/** Replaces the payment form until a visit is open. Without `customer`, the outlet was reassigned. */
const VisitPrompt = ({ customer }) => {
  const { t } = useTranslation();

  return (
    <Screen
      title={t('cashPayment.title')}
      subtitle={customer?.name}
      footer={customer && <VisitButton outletId={customer.id} />}
    >
      <ScrollContent>
        <EmptyState
          icon="storefront-outline"
          title={customer ? t('cashPayment.visitNeeded') : t('cashPayment.shopUnavailable')}
          message={customer ? t('cashPayment.visitNeededHint') : t('errors.not_found')}
        />
      </ScrollContent>
    </Screen>
  );
};

export default VisitPrompt;
