import { useQuery } from '../useQuery';

/** A query whose `data` is the owner's reorder reminders. */
export const useReminders = () =>
  useQuery(['reminders'], async (api) => (await api.getAllPages('/reminders')).items);
