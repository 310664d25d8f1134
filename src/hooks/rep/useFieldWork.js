/** The representative's own records: the snapshot merged with the outbox. */
import { useMemo } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { getCompanyDate } from '../../domain/calendar';
import { mergePayments } from '../../domain/payments';
import { findOpenVisit, mergeStops, mergeVisits } from '../../domain/visits';
import { useStore } from '../useStore';
import { useSnapshot } from './useSnapshot';

/** Oldest first. See OutboxItem in domain/outboxItems.js. */
export const useOutboxItems = () => useStore(useWorkspace().outbox.store, (state) => state.items);

const useVisits = () => {
  const visits = useSnapshot((state) => state.visits);
  const customersById = useSnapshot((state) => state.customersById);
  const outboxItems = useOutboxItems();
  return useMemo(
    () => mergeVisits({ visits, customersById }, outboxItems),
    [visits, customersById, outboxItems],
  );
};

const usePayments = () => {
  const payments = useSnapshot((state) => state.payments);
  const customersById = useSnapshot((state) => state.customersById);
  const outboxItems = useOutboxItems();
  return useMemo(
    () => mergePayments({ payments, customersById }, outboxItems),
    [payments, customersById, outboxItems],
  );
};

const useTodayRecords = (records, timestampField) => {
  const { company, today } = useWorkspace();
  return useMemo(
    () => records.filter((record) => getCompanyDate(record[timestampField], company) === today),
    [records, timestampField, company, today],
  );
};

/** The open visit of any day, or null. */
export const useOpenVisit = () => findOpenVisit(useVisits());

export const useTodayVisits = () => useTodayRecords(useVisits(), 'startedAt');

export const useTodayStops = () => {
  const { today } = useWorkspace();
  const route = useSnapshot((state) => state.route);
  const visits = useVisits();
  const outboxItems = useOutboxItems();
  return useMemo(
    () => mergeStops({ route, visits, outboxItems, date: today }),
    [route, visits, outboxItems, today],
  );
};

export const useTodayPayments = () => useTodayRecords(usePayments(), 'createdAt');

/** Undefined unless the payment is today's or still in the outbox. */
export const usePayment = (paymentId) => usePayments().find((payment) => payment.id === paymentId);
