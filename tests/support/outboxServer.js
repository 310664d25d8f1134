import { subtractAmounts } from '../../src/domain/money';
import { getReceiptNumber } from '../../src/domain/receiptNumber';
import { createFakeServer, Problem } from './fakeServer';
import { buildCustomer } from './fixtures';

const WRITE_ROUTE = /^POST \/(payments|visits|stop-skips|equipment-checks)$/;

const rejectWith = (status, code) => () => {
  throw new Problem(status, code);
};

/** Each takes the function that applies the write, and the request. */
export const FAULTS = {
  refusal: rejectWith(422, 'cash_cap_exceeded'),
  unauthorized: rejectWith(401, 'unauthenticated'),
  serverError: rejectWith(500, 'internal_error'),
  timeout: (_, { signal }) => new Promise((__, reject) => signal.addEventListener('abort', reject)),
  lostResponse: (applyWrite) => {
    applyWrite();
    throw new TypeError('connection reset');
  },
  slowResponse: (applyWrite) => new Promise((resolve) => setTimeout(resolve, 3_000, applyWrite())),
};

export const buildVisit = (fields) => ({
  id: '7d1c2b9e-5a40-4c57-9d0e-3f6a8b1c2d4e',
  stopId: null,
  outletId: '1',
  startedAt: new Date().toISOString(),
  endedAt: null,
  startLat: 40.4,
  startLng: 49.85,
  flagged: false,
  flags: [],
  ...fields,
});

/** A fake server that applies the outbox's writes idempotently. Each write first takes the next of `faults`. */
export const createOutboxServer = (syncData) => {
  const server = createFakeServer({
    customers: [buildCustomer({ balance: 200 })],
    payments: [],
    visits: [],
    ...syncData,
  });

  server.faults = [];
  server.getWrites = () => server.requests.filter((request) => WRITE_ROUTE.test(request.route));
  server.getCustomer = (outletId = '1') => server.syncData.customers.find(({ id }) => id === outletId);

  const onWrite = (route, handler) =>
    server.on(route, (request) => {
      const applyWrite = () => handler(request.body);
      return server.faults.length > 0 ? server.faults.shift()(applyWrite, request) : applyWrite();
    });

  server.recordPayment = (body) => {
    const customer = server.getCustomer(body.outletId);
    const payment = { ...body, receiptNumber: getReceiptNumber(body.id), flagged: false };
    if (!customer.recordedReceipts.includes(payment.receiptNumber)) {
      customer.balance = subtractAmounts(customer.balance, payment.amount);
      customer.recordedReceipts.push(payment.receiptNumber);
      server.syncData.payments.push(payment);
    }
    return payment;
  };

  onWrite('POST /payments', server.recordPayment);
  onWrite('POST /visits', (body) => {
    const storedVisit = server.syncData.visits.find(({ id }) => id === body.id);
    const visit = buildVisit({ ...body, endedAt: storedVisit?.endedAt ?? body.endedAt });
    server.syncData.visits = [...server.syncData.visits.filter((other) => other !== storedVisit), visit];
    return visit;
  });
  onWrite('POST /stop-skips', () => undefined);
  onWrite('POST /equipment-checks', () => ({}));

  return server;
};
