import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Field from '../../../components/Field';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import { MAX_NOTE_LENGTH } from '../../../config/limits';
import { useDialog } from '../../../context/DialogContext';
import { useDevice } from '../../../context/ServicesContext';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { subtractAmounts } from '../../../domain/money';
import { getCashCap, parsePaymentAmount } from '../../../domain/payments';
import { useCustomer } from '../../../hooks/rep/useCustomers';
import { useOpenVisit } from '../../../hooks/rep/useFieldWork';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLeaveConfirmation } from '../../../hooks/useLeaveConfirmation';
import AmountCard from './AmountCard';
import QuickAmounts from './QuickAmounts';
import VisitPrompt from './VisitPrompt';

// Typing "0.50" or ".50" passes through these, so they show only after a tap on Record.
const DEFERRED_ERRORS = ['required', 'notPositive', 'invalid'];

const PaymentScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { visits, format } = useWorkspace();
  const { haptics } = useDevice();
  const dialog = useDialog();
  const isOnline = useIsOnline();
  const customer = useCustomer(route.params.outletId);
  const openVisit = useOpenVisit();
  const [amountText, setAmountText] = useState('');
  const [note, setNote] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [paymentId, setPaymentId] = useState(null);

  useLeaveConfirmation(!paymentId && Boolean(amountText.trim() || note.trim()), () => ({
    icon: 'cash-outline',
    tone: 'danger',
    title: t('cashPayment.leaveQuestion'),
    message: t('cashPayment.leaveHint'),
    confirmLabel: t('cashPayment.leave'),
  }));

  // In an effect, so that the leave confirmation is already disabled.
  useEffect(() => {
    if (paymentId) navigation.replace('Receipt', { paymentId });
  }, [navigation, paymentId]);

  if (!customer || openVisit?.outletId !== customer.id) return <VisitPrompt customer={customer} />;

  const { value: amount, error } = parsePaymentAmount(amountText, customer.creditLimit);
  const isErrorShown = error && (isSubmitted || !DEFERRED_ERRORS.includes(error));
  const errorValues = { amount: format.amount(getCashCap(customer.creditLimit) ?? 0) };
  // Once recorded, the payment is already part of the balance.
  const balanceAfter = subtractAmounts(customer.balance, paymentId || error ? 0 : amount);

  const handleQuickAmount = (quickAmount) => {
    Keyboard.dismiss();
    setAmountText(quickAmount.toFixed(Number.isInteger(quickAmount) ? 0 : 2));
  };

  const handleRecord = async () => {
    setIsSubmitted(true);
    if (error) {
      haptics.playError();
      return;
    }
    Keyboard.dismiss();
    const isConfirmed = await dialog.confirm({
      icon: 'cash-outline',
      tone: 'success',
      title: t('cashPayment.confirmQuestion', { amount: format.amount(amount) }),
      message: t('cashPayment.confirmHint', { name: customer.name }),
      confirmLabel: t('cashPayment.confirm'),
    });
    if (!isConfirmed) return;
    try {
      setPaymentId(await visits.recordPayment(customer, { amount, note }));
      haptics.playSuccess();
    } catch (recordError) {
      dialog.showError(recordError, t('cashPayment.notRecorded'));
    }
  };

  return (
    <Screen
      title={t('cashPayment.title')}
      subtitle={customer.name}
      footer={
        <Button
          icon="cash-outline"
          label={
            error ? t('cashPayment.record') : t('cashPayment.recordAmount', { amount: format.amount(amount) })
          }
          isBusy={paymentId !== null}
          onPress={handleRecord}
        />
      }
    >
      <ScrollContent>
        <AmountCard
          text={amountText}
          amount={amount}
          error={isErrorShown && t(`cashPayment.error.${error}`, errorValues)}
          balanceAfter={balanceAfter}
          onChangeText={setAmountText}
        />
        <QuickAmounts customer={customer} selectedAmount={amount} onSelect={handleQuickAmount} />
        <Field
          label={t('cashPayment.note')}
          placeholder={t('cashPayment.notePlaceholder')}
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={setNote}
        />
        {!isOnline && <Banner icon="cloud-offline-outline" message={t('cashPayment.offline')} />}
      </ScrollContent>
    </Screen>
  );
};

export default PaymentScreen;
