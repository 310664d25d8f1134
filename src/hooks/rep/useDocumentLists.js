import { useMemo } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { mergeSummaries } from '../../domain/documents';
import { isPersistent } from '../../domain/drafts';
import { sortBy } from '../../utils/collections';
import { useFocusedStore } from '../useFocusedStore';
import { useStore } from '../useStore';
import { useSnapshot } from './useSnapshot';

/** Unpriced, since `documents.getPricedDraft` needs the catalog to be loaded. */
const useDrafts = () => {
  const drafts = useFocusedStore(useWorkspace().documents.store, (state) => state.drafts);
  return useMemo(() => Object.values(drafts).filter(isPersistent), [drafts]);
};

/** Summaries of the representative's recent documents on the server. */
export const useSentDocuments = () => {
  const localSummaries = useStore(useWorkspace().documents.store, (state) => state.summaries);
  const syncedSummaries = useSnapshot((state) => state.documents);
  return useMemo(() => mergeSummaries(syncedSummaries, localSummaries), [syncedSummaries, localSummaries]);
};

/** Priced drafts, and the summaries that no draft hides, newest first. Drafts wait for the catalog. */
export const useAllDocuments = () => {
  const { documents } = useWorkspace();
  const { hasCatalog } = useSnapshot((state) => state);
  const drafts = useDrafts();
  const uneditedDocuments = useSentDocuments().filter(({ id }) => !drafts.some((draft) => draft.id === id));
  return sortBy(
    [...(hasCatalog ? drafts.map(documents.getPricedDraft) : []), ...uneditedDocuments],
    (document) => -Date.parse(document.sentAt ?? document.updatedAt),
  );
};
