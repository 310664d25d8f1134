/** Customers, with the outbox's cash applied to `balance`, `dueItems` and `lastPayment`. */
import { useMemo } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { applyOutboxPayments, applyOutboxPaymentsToAll } from '../../domain/payments';
import { useOutboxItems } from './useFieldWork';
import { useSnapshot } from './useSnapshot';

export const useCustomers = () => {
  const { company } = useWorkspace();
  const customers = useSnapshot((state) => state.customers);
  const outboxItems = useOutboxItems();
  return useMemo(
    () => applyOutboxPaymentsToAll(customers, outboxItems, company),
    [customers, outboxItems, company],
  );
};

/** Undefined once the outlet is no longer the representative's. */
export const useCustomer = (outletId) => {
  const { company } = useWorkspace();
  const customer = useSnapshot((state) => state.customersById.get(outletId));
  const outboxItems = useOutboxItems();
  return useMemo(
    () => customer && applyOutboxPayments(customer, outboxItems, company),
    [customer, outboxItems, company],
  );
};
