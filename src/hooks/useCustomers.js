import { useSnapshot } from './useSnapshot';

export const useCustomers = () => useSnapshot((state) => state.customers);

/** Undefined once the outlet is no longer the representative's. */
export const useCustomer = (outletId) => useSnapshot((state) => state.customersById.get(outletId));
