import { useQuery } from '../useQuery';

/** A query whose `data` is the owner's outlets. */
export const useOutlets = () =>
  useQuery(['outlets'], async (api) => (await api.getAllPages('/outlets')).items);
