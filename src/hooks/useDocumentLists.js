import { useMemo } from 'react';
import { useWorkspace } from '../context/WorkspaceContext';
import { mergeSummaries } from '../domain/documents';
import { useSnapshot } from './useSnapshot';
import { useStore } from './useStore';

/** The drafts worth listing, unpriced. `documents.price` needs the catalog to be loaded. */
export const useDrafts = () => {
  const drafts = useStore(useWorkspace().documents.store, (state) => state.drafts);
  return useMemo(
    () => Object.values(drafts).filter((draft) => draft.lines.length > 0 || draft.wasSent),
    [drafts],
  );
};

/** Summaries of the representative's recent documents on the server. */
export const useSentDocuments = () => {
  const localSummaries = useStore(useWorkspace().documents.store, (state) => state.summaries);
  const syncedSummaries = useSnapshot((state) => state.documents);
  return useMemo(() => mergeSummaries(syncedSummaries, localSummaries), [syncedSummaries, localSummaries]);
};
