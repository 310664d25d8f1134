import { useTranslation } from 'react-i18next';
import { useDialog } from '../context/DialogContext';
import { useDevice } from '../context/ServicesContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { sharePdf } from '../services/pdf';

/** @typedef {import('../services/pdf/template').PdfContent} PdfContent */

/**
 * Returns the function that shares a PDF under the supplier's band. It shows a failure in a dialog.
 *
 * @returns {(buildContent: () => PdfContent | Promise<PdfContent>) => Promise<void>}
 */
export const usePdfSharing = () => {
  const { t } = useTranslation();
  const { company, format } = useWorkspace();
  const { pdf } = useDevice();
  const dialog = useDialog();

  return async (buildContent) => {
    const taxId = company.taxId && t('pdf.supplierTaxId', { taxId: company.taxId });
    const supplier = { name: company.name, details: [company.address, taxId] };
    try {
      await sharePdf(pdf, { supplier, content: await buildContent(), language: format.language });
    } catch (error) {
      await dialog.showError(error, t('pdf.shareFailed'));
    }
  };
};
