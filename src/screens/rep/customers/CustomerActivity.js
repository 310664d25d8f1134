import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import DocumentRow from '../../../components/documents/DocumentRow';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { isEditable } from '../../../domain/documents';
import { sumAmounts } from '../../../domain/money';
import { useAllDocuments } from '../../../hooks/rep/useDocumentLists';
import { useTodayPayments } from '../../../hooks/rep/useFieldWork';
import ReceiptRow from '../payments/ReceiptRow';

const MAX_FINISHED_DOCUMENT_COUNT = 3;

/** The customer's unfinished and latest documents, and the cash collected from them today. */
const CustomerActivity = ({ outletId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { format } = useWorkspace();
  const payments = useTodayPayments().filter((payment) => payment.outletId === outletId);
  const documents = useAllDocuments().filter((document) => document.outletId === outletId);
  const listedDocuments = [
    ...documents.filter(isEditable),
    ...documents.filter((document) => !isEditable(document)).slice(0, MAX_FINISHED_DOCUMENT_COUNT),
  ];

  const renderDocument = (document) => (
    <DocumentRow
      key={document.id}
      document={document}
      title={t('common.productCount', { count: document.lineCount })}
      onPress={() => navigation.navigate('Document', { documentId: document.id })}
    />
  );

  const renderPayment = (payment) => (
    <ReceiptRow key={payment.id} title={t('receipt.heading')} payment={payment} />
  );

  return (
    <>
      {payments.length > 0 && (
        <>
          <SectionHeader
            title={t('customerCard.cashToday')}
            detail={format.amount(sumAmounts(payments, (payment) => payment.amount))}
          />
          <RowGroup>{payments.map(renderPayment)}</RowGroup>
        </>
      )}
      {listedDocuments.length > 0 && (
        <>
          <SectionHeader title={t('tabs.documents')} />
          <RowGroup>{listedDocuments.map(renderDocument)}</RowGroup>
        </>
      )}
    </>
  );
};

export default CustomerActivity;
