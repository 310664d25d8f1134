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
  const data = catalogQuery.data && {
    ...documents.getPricedDraft(draft),
    status: isSending ? 'sending' : 'draft',
  };
  return { ...catalogQuery, data };
};
