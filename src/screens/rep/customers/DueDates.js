import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { isOverdue, sumRemainingAmounts } from '../../../domain/dueItems';

const FIRST_ROW_COUNT = 3;
const ADDED_ROW_COUNT = 10;

/** The earliest unpaid items. One last row totals the others and shows more of them. */
const DueDates = ({ customer }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { format, today } = useWorkspace();
  const [rowCount, setRowCount] = useState(FIRST_ROW_COUNT);
  const { dueItems, lastPayment } = customer;
  const hiddenItems = dueItems.length > rowCount + 1 ? dueItems.slice(rowCount) : [];

  const renderDueItem = (item) => {
    const { id, invoiceId, invoiceNumber, dueDate, remainingAmount } = item;
    const color = isOverdue(item, today) ? 'danger' : 'text';
    return (
      <ListRow
        key={id}
        title={format.date(dueDate)}
        titleColor={color}
        subtitle={invoiceId ? format.code(invoiceNumber) : t('customerCard.adjustment')}
        value={format.amount(remainingAmount)}
        valueColor={color}
        valueCaption={isOverdue(item, today) && t('customerCard.overdue')}
        valueCaptionColor={color}
        onPress={invoiceId ? () => navigation.navigate('Invoice', { invoiceId }) : undefined}
      />
    );
  };

  return (
    <>
      <SectionHeader
        title={t('customerCard.dueDates')}
        detail={t('customerCard.statement')}
        onPress={() => navigation.navigate('Statement', { outletId: customer.id, outletName: customer.name })}
      />
      <RowGroup>
        {dueItems.length === 0 && (
          <ListRow icon="checkmark" iconTone="success" title={t('customerCard.nothingDue')} />
        )}
        {dueItems.slice(0, dueItems.length - hiddenItems.length).map(renderDueItem)}
        {hiddenItems.length > 0 && (
          <ListRow
            title={t('customerCard.laterDueItems', { count: hiddenItems.length })}
            titleColor="primary"
            value={format.amount(sumRemainingAmounts(hiddenItems))}
            valueColor="secondary"
            onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
          />
        )}
        {lastPayment && (
          <ListRow
            title={t('customerCard.lastPayment')}
            subtitle={format.date(lastPayment.date)}
            value={format.amount(lastPayment.amount)}
            valueColor="success"
          />
        )}
      </RowGroup>
    </>
  );
};

export default DueDates;
