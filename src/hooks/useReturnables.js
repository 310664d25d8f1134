import { useWorkspace } from '../context/WorkspaceContext';
import { computeReturnables } from '../domain/returnables';
import { useSnapshot } from './useSnapshot';
import { useStore } from './useStore';

/** The limits and the prices paid for a return. Null for an order, and while `document` is loading. */
export const useReturnables = (document) => {
  const { summaries, holds } = useStore(useWorkspace().documents.store);
  const snapshot = useSnapshot((state) => state);
  return document?.type === 'return' ? computeReturnables(document, { snapshot, summaries, holds }) : null;
};
