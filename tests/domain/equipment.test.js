import { findLastCheck } from '../../src/domain/equipment';

const OUTBOX_ITEMS = [
  {
    kind: 'equipmentCheck',
    syncState: 'pending',
    body: { id: 'local', equipmentId: '7', takenAt: '2026-03-10T08:00:00Z' },
  },
];

test.each([
  ['an earlier server check', { id: 'server', takenAt: '2026-03-09T08:00:00Z' }, 'pending'],
  ['a later server check', { id: 'server', takenAt: '2026-03-11T08:00:00Z' }, 'synced'],
  ['its own copy on the server', { id: 'local', takenAt: '2026-03-11T08:00:00Z' }, 'pending'],
  ['no server check', null, 'pending'],
])('a queued check merges with %s', (_, lastCheck, expectedState) => {
  expect(findLastCheck({ id: '7', lastCheck }, OUTBOX_ITEMS).syncState).toBe(expectedState);
});

test('a check of other equipment is ignored', () => {
  expect(findLastCheck({ id: '8', lastCheck: null }, OUTBOX_ITEMS)).toBeNull();
});
