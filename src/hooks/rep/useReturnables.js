import { useWorkspace } from '../../context/WorkspaceContext';
import { computeReturnables } from '../../domain/returnables';
import { useStore } from '../useStore';
import { useSnapshot } from './useSnapshot';

/** The limits and the prices paid for a return. Null for an order, and while `document` is loading. */
export const useReturnables = (document) => {
  const { documents } = useWorkspace();
  const summaries = useStore(documents.store, (state) => state.summaries);
  const holds = useStore(documents.store, (state) => state.holds);
  const snapshot = useSnapshot((state) => state);
  return document?.type === 'return' ? computeReturnables(document, { snapshot, summaries, holds }) : null;
};
