import { findOpenVisit, mergeStops, mergeVisits } from '../../src/domain/visits';
import { buildVisit } from '../support/outboxServer';
import { buildStop } from '../support/routeFixtures';

const DATE = '2027-03-10';
const OPEN_VISIT = buildVisit({ stopId: 'stop-1', startedAt: '2027-03-10T08:00:00Z' });
const CLOSED_VISIT = { ...OPEN_VISIT, endedAt: '2027-03-10T08:20:00Z' };
const SKIP_ITEM = { kind: 'skip', body: { stopId: 'stop-1', reason: 'Closed' } };

const findOpenVisitAmong = (visits, bodies) =>
  findOpenVisit(
    mergeVisits(
      { visits, customersById: new Map() },
      bodies.map((body) => ({ kind: 'visit', body })),
    ),
  );

test.each([
  ['an open visit puts its stop in visit', [OPEN_VISIT], [], { status: 'in_visit' }],
  ['a closed visit makes its stop done', [CLOSED_VISIT], [], { status: 'done' }],
  ['a skip gives its stop a reason', [], [SKIP_ITEM], { status: 'skipped', skipReason: 'Closed' }],
  ['a visit overrides a skip', [CLOSED_VISIT], [SKIP_ITEM], { status: 'done', skipReason: null }],
  ['an unplanned visit changes no stop', [{ ...OPEN_VISIT, stopId: null }], [], { status: 'planned' }],
])('%s', (_, visits, outboxItems, expected) => {
  const route = [buildStop({ date: DATE })];

  expect(mergeStops({ route, visits, outboxItems, date: DATE })).toMatchObject([expected]);
});

test("only the day's stops are listed, in route order", () => {
  const route = [
    buildStop({ id: 'second', date: DATE, order: 10 }),
    buildStop({ id: 'tomorrow', date: '2027-03-11' }),
    buildStop({ id: 'first', date: DATE, order: 2 }),
  ];

  const stops = mergeStops({ route, visits: [], outboxItems: [], date: DATE });

  expect(stops.map((stop) => stop.id)).toEqual(['first', 'second']);
});

test('a replayed start never reopens a visit', () => {
  expect(findOpenVisitAmong([CLOSED_VISIT], [OPEN_VISIT])).toBeNull();
});

test('of two open visits the later one is open', () => {
  const laterVisit = buildVisit({ id: 'later', startedAt: '2027-03-10T09:00:00Z' });

  expect(findOpenVisitAmong([laterVisit], [OPEN_VISIT]).id).toBe('later');
});
