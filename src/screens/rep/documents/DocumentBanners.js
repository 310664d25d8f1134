import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { getCreditExcess } from '../../../domain/credit';
import { isEditable } from '../../../domain/documents';
import { isOverReturnLimit } from '../../../domain/drafts';
import { useStore } from '../../../hooks/useStore';

const STATUS_STYLES = {
  draft: { tone: 'neutral', icon: 'create-outline' },
  sending: { tone: 'primary', icon: 'cloud-upload-outline' },
  confirmed: { tone: 'primary', icon: 'checkmark-circle-outline' },
  adjusted: { tone: 'warning', icon: 'alert-circle-outline' },
  approved: { tone: 'success', icon: 'lock-closed-outline' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
};

/** The document's status with what to do next, and any warning. */
const DocumentBanners = ({ document, customer }) => {
  const { t } = useTranslation();
  const { documents, format } = useWorkspace();
  const isUnsaved = useStore(documents.store, (state) => state.unsavedIds.includes(document.id));
  const excess = getCreditExcess(document, customer);

  const describeStatus = () => {
    if (document.status === 'adjusted')
      return t('document.hint.adjusted', { count: document.adjustments.length });
    if (document.status === 'rejected') return t(`document.rejection.${document.rejectionReason}`);
    if (document.status === 'approved' && document.invoiceNumbers.length > 0) {
      return t('document.hint.invoiced', {
        numbers: format.join(...document.invoiceNumbers.map(format.code)),
      });
    }
    if (document.status === 'draft' && document.type === 'return') return t('returns.estimate');
    return t(`document.hint.${document.status}`);
  };

  return (
    <>
      {isUnsaved ? (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('document.notSaved')}
          message={t('errors.storage')}
        />
      ) : (
        <Banner
          {...STATUS_STYLES[document.status]}
          title={t(`document.status.${document.status}`)}
          message={describeStatus()}
        />
      )}
      {isOverReturnLimit(document) && (
        <Banner tone="danger" icon="warning-outline" message={t('returns.overLimit')} />
      )}
      {isEditable(document) && excess > 0 && (
        <Banner
          tone="warning"
          icon="warning-outline"
          message={t('document.overCredit', { amount: format.amount(excess) })}
        />
      )}
    </>
  );
};

export default DocumentBanners;
