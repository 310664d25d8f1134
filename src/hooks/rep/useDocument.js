import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../context/DialogContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useDocumentQuery } from '../useDocumentQuery';
import { useFocusedStore } from '../useFocusedStore';
import { useStore } from '../useStore';
import { useSnapshotQuery } from './useSnapshot';

/** A query whose `data` is the priced draft if there is one, else the server's document. */
export const useDocument = (id) => {
  const { documents } = useWorkspace();
  const draft = useFocusedStore(documents.store, (state) => state.drafts[id]);
  const isSending = useStore(documents.store, (state) => state.sendingIds.includes(id));
  const catalogQuery = useSnapshotQuery('hasCatalog');
  const sentQuery = useDocumentQuery(id, { isEnabled: !draft });

  if (!draft) return sentQuery;
  const data = catalogQuery.data && { ...documents.price(draft), status: isSending ? 'sending' : 'draft' };
  return { ...catalogQuery, data };
};

/** Returns a stable `(productId, qty)` handler for the rows of a document. */
export const useQuantitySetter = (id) => {
  const { t } = useTranslation();
  const { documents } = useWorkspace();
  const dialog = useDialog();

  return useCallback(
    (productId, qty) => {
      try {
        documents.setQuantity(id, productId, qty);
      } catch (error) {
        dialog.showError(error, t('document.notAdded'));
      }
    },
    [documents, id, dialog, t],
  );
};
