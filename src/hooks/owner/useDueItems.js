import { useQuery } from '../useQuery';

/** A query whose `data` is the unpaid due items of all the owner's outlets. */
export const useDueItems = () =>
  useQuery(['dueItems'], async (api) => (await api.getAllPages('/due-items', { paid: false })).items);
