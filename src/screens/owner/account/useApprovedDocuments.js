import { useWorkspace } from '../../../context/WorkspaceContext';
import { addDays } from '../../../domain/calendar';
import { useQuery } from '../../../hooks/useQuery';

const RECENT_DAY_COUNT = 14;

/** A query whose `data` is the summaries of the orders and returns approved in the last 14 days. */
export const useApprovedDocuments = () => {
  const { today } = useWorkspace();
  const parameters = { status: 'approved', from: addDays(today, -RECENT_DAY_COUNT) };
  return useQuery(
    ['approvedDocuments'],
    async (api) => (await api.getAllPages('/documents', parameters)).items,
  );
};
