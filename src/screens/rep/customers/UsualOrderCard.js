import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import { useDialog } from '../../../context/DialogContext';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { getUsualLines } from '../../../domain/customerCard';
import { useSnapshot } from '../../../hooks/rep/useSnapshot';

/** Fills the customer's order draft with what they regularly buy. Lines already in the draft are kept. */
const UsualOrderCard = ({ customer }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documents, format } = useWorkspace();
  const dialog = useDialog();
  const { hasCatalog, productsById } = useSnapshot((state) => state);
  const lines = getUsualLines(customer, productsById);

  if ((hasCatalog ? lines : customer.usualOrder).length === 0) return null;

  const handlePress = () => {
    const documentId = documents.openDraft('order', customer);
    try {
      documents.addMissingLines(documentId, lines);
      navigation.navigate('Document', { documentId });
    } catch (error) {
      dialog.showError(error, t('document.notAdded'));
    }
  };

  const describeLines = () =>
    format.join(
      t('common.productCount', { count: lines.length }),
      format.amount(documents.getPricedDraft({ type: 'order', outletId: customer.id, lines }).total),
    );

  return (
    <Card isFlush>
      <ListRow
        icon="repeat"
        iconTone={hasCatalog ? 'primary' : 'neutral'}
        title={t('catalog.usualOrder')}
        subtitle={hasCatalog ? describeLines() : t('customerCard.catalogLoading')}
        hasChevron={hasCatalog}
        onPress={hasCatalog ? handlePress : undefined}
      />
    </Card>
  );
};

export default UsualOrderCard;
