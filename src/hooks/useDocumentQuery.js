import { getDocumentQueryKey } from '../services/documents/sentDocuments';
import { useQuery } from './useQuery';

/** A query whose `data` is the server's version of an order or a return. */
export const useDocumentQuery = (id, options) =>
  useQuery(getDocumentQueryKey(id), (api) => api.get(`/documents/${id}`), options);
