import { getPercentChange, summarizeDay } from '../../src/domain/reports';
import { COMPANY } from '../support/fixtures';

const summarize = (records) =>
  summarizeDay({ visits: [], payments: [], documents: [], date: '2026-03-31', company: COMPANY, ...records });

const buildSummary = (fields) => ({
  type: 'order',
  status: 'approved',
  approvedAt: '2026-03-31T08:00:00Z',
  total: 10,
  ...fields,
});

test.each([
  [112, 100, 12],
  [96, 100, -4],
  [99.9, 100, 0],
  [-50, 100, -150],
  [100, 0, null],
  [0, 0, null],
  [100, -20, null],
])('%d against %d is a change of %s percent', (current, previous, expected) => {
  expect(getPercentChange(current, previous)).toBe(expected);
});

test('only closed visits count', () => {
  expect(summarize({ visits: [{ endedAt: '2026-03-31T08:00:00Z' }, { endedAt: null }] }).visitCount).toBe(1);
});

test('cash adds up exactly', () => {
  expect(summarize({ payments: [{ amount: 0.1 }, { amount: 0.2 }] }).cash).toEqual({ count: 2, total: 0.3 });
});

test('approved orders and returns are totalled apart', () => {
  const documents = [
    buildSummary(),
    buildSummary({ type: 'return', total: 3 }),
    buildSummary({ status: 'confirmed', approvedAt: null }),
  ];

  expect(summarize({ documents })).toMatchObject({
    orders: { count: 1, total: 10 },
    returns: { count: 1, total: 3 },
  });
});

test("an approval belongs to the company's day", () => {
  const documents = [
    buildSummary({ approvedAt: '2026-03-30T20:00:00Z', total: 1 }),
    buildSummary({ approvedAt: '2026-03-31T20:00:00Z', total: 2 }),
  ];

  expect(summarize({ documents }).orders.total).toBe(1);
});
