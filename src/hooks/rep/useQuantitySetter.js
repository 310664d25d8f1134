import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../context/DialogContext';
import { useWorkspace } from '../../context/WorkspaceContext';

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
