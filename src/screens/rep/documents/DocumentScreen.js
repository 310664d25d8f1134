import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import DocumentLineRow from '../../../components/documents/DocumentLineRow';
import DocumentTotals from '../../../components/documents/DocumentTotals';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import SummaryRow from '../../../components/SummaryRow';
import { useDialog } from '../../../context/DialogContext';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { isEditable, sortAdjustedLinesFirst } from '../../../domain/documents';
import { getReceiptNumber } from '../../../domain/receiptNumber';
import { getReturnable } from '../../../domain/returnables';
import { useCustomer } from '../../../hooks/rep/useCustomers';
import { useDocument } from '../../../hooks/rep/useDocument';
import { useQuantitySetter } from '../../../hooks/rep/useQuantitySetter';
import { useReturnables } from '../../../hooks/rep/useReturnables';
import { useSnapshot } from '../../../hooks/rep/useSnapshot';
import { spacing } from '../../../styles/theme';
import DocumentActions from './DocumentActions';
import DocumentBanners from './DocumentBanners';

// With more lines the totals are off the screen, so the footer repeats the total.
const MAX_LINES_ABOVE_TOTALS = 2;

const getProductId = (line) => line.productId;

const toDroppedLine = ({ productId, name, old }) => ({
  productId,
  name,
  ...old,
  discount: 0,
  lineTotal: 0,
  isDropped: true,
});

/** The editor of an order or a return, which also shows it once it is locked. */
const DocumentScreen = ({ navigation, route }) => {
  const { documentId } = route.params;
  const { t } = useTranslation();
  const { documents, format } = useWorkspace();
  const dialog = useDialog();
  const documentQuery = useDocument(documentId);
  const handleChangeQty = useQuantitySetter(documentId);
  const productsById = useSnapshot((state) => state.productsById);
  const document = documentQuery.data;
  const customer = useCustomer(document?.outletId);
  const returnables = useReturnables(document);
  const canEdit = Boolean(document) && (isEditable(document) || document.status === 'sending');

  const handleAddProducts = () => navigation.navigate('ProductPicker', { documentId });

  const handleDiscard = async () => {
    const isConfirmed = await dialog.confirm({
      icon: 'trash-outline',
      tone: 'danger',
      title: t(`document.discardQuestion.${document.type}`),
      message: t('document.discardHint'),
      confirmLabel: t('document.discard'),
    });
    if (!isConfirmed) return;
    await documents.discard(documentId).then(
      // After the user has left, `goBack` would close whichever screen is on top.
      () => navigation.isFocused() && navigation.goBack(),
      (error) => dialog.showError(error, t('document.notDiscarded')),
    );
  };

  const renderLines = () => {
    const adjustments = new Map(
      document.adjustments?.map((adjustment) => [adjustment.productId, adjustment]),
    );
    const droppedLines = [...adjustments.values()].filter((adjustment) => !adjustment.new).map(toDroppedLine);

    const renderLine = (line) => {
      const product = productsById.get(line.productId);
      return (
        <DocumentLineRow
          line={line.isDropped ? { ...line, unit: product?.unit ?? '' } : line}
          adjustment={adjustments.get(line.productId)}
          unitsPerCase={product?.unitsPerCase}
          maxQty={returnables ? getReturnable(returnables, line.productId).returnableQty : undefined}
          onChangeQty={canEdit && !line.isDropped ? handleChangeQty : undefined}
        />
      );
    };

    return (
      <CardList
        header={<DocumentBanners document={document} customer={customer} />}
        sections={[{ key: 'lines', items: [...droppedLines, ...sortAdjustedLinesFirst(document)] }]}
        getKey={getProductId}
        renderItem={renderLine}
        empty={
          <EmptyState icon="cart-outline" title={t('document.empty')} message={t('document.emptyHint')} />
        }
        footer={
          <View style={styles.footer}>
            {canEdit && (
              <Button
                variant="outline"
                icon="add"
                label={t('document.addProducts')}
                onPress={handleAddProducts}
              />
            )}
            {document.lineCount > 0 && <DocumentTotals document={document} />}
          </View>
        }
      />
    );
  };

  return (
    <Screen
      title={document ? t(`document.type.${document.type}`) : t('tabs.documents')}
      subtitle={document?.outletName}
      reference={document?.sentAt && format.code(getReceiptNumber(documentId))}
      action={
        document &&
        isEditable(document) && (
          <IconButton icon="trash-outline" label={t('document.discard')} onPress={handleDiscard} />
        )
      }
      footer={
        document && (
          <>
            {document.lineCount > MAX_LINES_ABOVE_TOTALS && (
              <SummaryRow
                isTotal
                label={t('common.productCount', { count: document.lineCount })}
                value={format.amount(document.total)}
              />
            )}
            <DocumentActions document={document} />
          </>
        )
      }
    >
      <QueryView query={documentQuery}>{renderLines}</QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  footer: { gap: spacing.gap },
});

export default DocumentScreen;
