import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import CardList from '../../../components/CardList';
import DocumentLineRow from '../../../components/documents/DocumentLineRow';
import DocumentTotals from '../../../components/documents/DocumentTotals';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { getReceiptNumber } from '../../../domain/receiptNumber';
import { useDocumentQuery } from '../../../hooks/useDocumentQuery';

const getProductId = (line) => line.productId;

/** An order or a return that the representative approved, read-only. */
const ApprovedDocumentScreen = ({ route }) => {
  const { documentId } = route.params;
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const query = useDocumentQuery(documentId);
  const document = query.data;

  const describeInvoicing = () =>
    document.invoiceNumbers.length > 0
      ? t('document.hint.invoiced', { numbers: format.join(...document.invoiceNumbers.map(format.code)) })
      : t('account.notInvoiced');

  const renderDocument = () => (
    <CardList
      header={
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          title={format.join(t('document.status.approved'), format.timestamp(document.approvedAt))}
          message={describeInvoicing()}
        />
      }
      sections={[{ key: 'lines', items: document.lines }]}
      getKey={getProductId}
      renderItem={(line) => <DocumentLineRow line={line} />}
      footer={<DocumentTotals document={document} />}
      onRefresh={query.reload}
    />
  );

  return (
    <Screen
      title={document ? t(`document.type.${document.type}`) : t('account.documents')}
      subtitle={document?.outletName}
      reference={format.code(getReceiptNumber(documentId))}
    >
      <QueryView query={query}>{renderDocument}</QueryView>
    </Screen>
  );
};

export default ApprovedDocumentScreen;
