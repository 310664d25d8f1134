/** Visits and route stops, merged from the snapshot and the outbox. */
import { indexById, sortBy } from '../utils/collections';
import { filterByKind } from './outboxItems';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * Every visit that the phone knows, oldest first, with `outletName`. Once closed anywhere, it is closed.
 * @param {{ visits: Schemas['VisitRead'][], customersById: Map<string, Schemas['CustomerRead']> }} snapshot
 * @param {import('./outboxItems').OutboxItem[]} outboxItems
 */
export const mergeVisits = ({ visits, customersById }, outboxItems) => {
  const visitsById = indexById(
    visits.map((visit) => ({ ...visit, outletName: customersById.get(visit.outletId)?.name ?? '' })),
  );
  for (const { body, outletName } of filterByKind(outboxItems, 'visit')) {
    const knownVisit = visitsById.get(body.id);
    const flags = knownVisit?.flags ?? (body.startLat === null ? ['no_location'] : []);
    const endedAt = body.endedAt ?? knownVisit?.endedAt ?? null;
    visitsById.set(body.id, { ...body, outletName, endedAt, flags, flagged: flags.length > 0 });
  }
  return sortBy(visitsById.values(), (visit) => Date.parse(visit.startedAt));
};

/** Of two open visits this returns the later, since the server closes the earlier. Null if none is open. */
export const findOpenVisit = (visits) => visits.filter((visit) => !visit.endedAt).at(-1) ?? null;

const mergeStop = (stop, visits, skips) => {
  const stopVisits = visits.filter((visit) => visit.stopId === stop.id);
  const visit = findOpenVisit(stopVisits) ?? stopVisits.at(-1) ?? null;
  if (visit) return { ...stop, visit, status: visit.endedAt ? 'done' : 'in_visit', skipReason: null };

  const skip = skips.filter(({ stopId }) => stopId === stop.id).at(-1);
  return skip ? { ...stop, visit, status: 'skipped', skipReason: skip.reason } : { ...stop, visit };
};

/** The stops of `date` in order, each with its latest `visit`. A visit overrides a skip. */
export const mergeStops = ({ route, visits, outboxItems, date }) => {
  const skips = filterByKind(outboxItems, 'skip').map((item) => item.body);
  const stops = route.filter((stop) => stop.date === date);
  return sortBy(stops, (stop) => stop.order).map((stop) => mergeStop(stop, visits, skips));
};
