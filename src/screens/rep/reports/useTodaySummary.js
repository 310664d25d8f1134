import { useWorkspace } from '../../../context/WorkspaceContext';
import { summarizeDay } from '../../../domain/reports';
import { useSentDocuments } from '../../../hooks/rep/useDocumentLists';
import { useTodayPayments, useTodayVisits } from '../../../hooks/rep/useFieldWork';

/** Built from what the phone holds, so it works offline. */
export const useTodaySummary = () => {
  const { company, today } = useWorkspace();
  const visits = useTodayVisits();
  const payments = useTodayPayments();
  const documents = useSentDocuments();
  return summarizeDay({ visits, payments, documents, date: today, company });
};
