import { useServices } from '../context/ServicesContext';
import { useStore } from './useStore';

export const useIsOnline = () => useStore(useServices().connection, (state) => state.isOnline);
