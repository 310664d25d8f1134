import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useWorkspace } from '../../context/WorkspaceContext';
import { getLineName } from '../../domain/invoices';
import { usePdfSharing } from '../../hooks/usePdfSharing';
import { useQuery } from '../../hooks/useQuery';
import { keepSizeTogether } from '../../i18n/keepSizeTogether';
import { buildInvoicePdf } from './buildInvoicePdf';
import InvoiceOverview from './InvoiceOverview';

const InvoiceScreen = ({ route }) => {
  const { invoiceId } = route.params;
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const sharePdf = usePdfSharing();
  const query = useQuery(['invoice', invoiceId], (api) => api.get(`/invoices/${invoiceId}`));
  const invoice = query.data;

  const handleShare = () => sharePdf(() => buildInvoicePdf(invoice, { t, format }));

  const renderLine = (line) => (
    <ListRow
      title={keepSizeTogether(getLineName(line, format.language))}
      subtitle={t('document.qtyAtPrice', {
        qty: line.qty,
        unit: format.unit(line.unit),
        price: format.amount(line.price),
      })}
      value={format.amount(line.lineTotal)}
      valueCaption={line.discount > 0 && t('invoice.lineDiscount', { amount: format.amount(line.discount) })}
      valueCaptionColor="success"
    />
  );

  return (
    <Screen
      title={t(`invoice.type.${invoice?.type ?? 'invoice'}`)}
      subtitle={invoice && format.code(invoice.number)}
      footer={invoice && <Button icon="share-outline" label={t('common.share')} onPress={handleShare} />}
    >
      <QueryView query={query}>
        {({ lines }) => (
          <CardList
            header={<InvoiceOverview invoice={invoice} />}
            sections={[
              {
                key: 'lines',
                title: t('invoice.products'),
                detail: format.number(lines.length),
                // A product can be on several lines, so a line's index is its id.
                items: lines.map((line, index) => ({ ...line, id: index })),
              },
            ]}
            renderItem={renderLine}
            onRefresh={query.reload}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default InvoiceScreen;
