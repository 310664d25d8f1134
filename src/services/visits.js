import { getToday } from '../domain/calendar';
import { findOpenVisit, mergeVisits } from '../domain/visits';
import { createSerialQueue } from '../utils/async';
import { AppError } from '../utils/errors';

const GPS_TIMEOUT_MS = 10_000;

/** The server refuses NUL, and the half of a surrogate pair that a length limit can leave. */
const toStorableText = (text) => text.replace(/[\0\ud800-\udfff]/gu, '').trim();

/** Resolves to null if the permission is denied, or if the GPS fails or times out. */
const findPosition = async (location) => {
  let timer = null;
  try {
    if (!(await location.requestPermission())) return null;
    const timeout = new Promise((resolve) => {
      timer = setTimeout(resolve, GPS_TIMEOUT_MS, null);
    });
    return await Promise.race([location.getPosition(), timeout]);
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
};

/** Visits, skips and the cash taken in a visit. They have no state beyond the snapshot and the outbox. */
export const createVisits = ({ company, device, snapshot, outbox }) => {
  // A second start must see the result of the first, which may still be waiting for the GPS.
  const runSerially = createSerialQueue();

  const getOpenVisit = () =>
    findOpenVisit(mergeVisits(snapshot.store.getState(), outbox.store.getState().items));

  const getVisitId = (outletId) => {
    const visit = getOpenVisit();
    return visit?.outletId === outletId ? visit.id : null;
  };

  const findTodayStopId = (outletId) =>
    snapshot.store
      .getState()
      .route.find((stop) => stop.outletId === outletId && stop.date === getToday(company))?.id ?? null;

  const enqueueVisit = ({ id, stopId, outletId, outletName, startedAt, endedAt, startLat, startLng }) => {
    const body = { id, stopId, outletId, startedAt, endedAt, startLat, startLng };
    return outbox.enqueue({ kind: 'visit', body, outletId, outletName });
  };

  const startVisit = async (customer) => {
    const openVisit = getOpenVisit();
    if (openVisit?.outletId === customer.id) return openVisit;
    if (openVisit) throw new AppError('visit_open', `visit id=${openVisit.id} is still open`);

    const startedAt = new Date().toISOString();
    const position = await findPosition(device.location);
    await enqueueVisit({
      id: device.createId(),
      stopId: findTodayStopId(customer.id),
      outletId: customer.id,
      outletName: customer.name,
      startedAt,
      endedAt: null,
      startLat: position?.lat ?? null,
      startLng: position?.lng ?? null,
    });
    return getOpenVisit();
  };

  const closeVisit = async () => {
    const visit = getOpenVisit();
    if (visit) await enqueueVisit({ ...visit, endedAt: new Date().toISOString() });
  };

  return {
    getOpenVisit,
    /** The id of the visit that is open at the outlet, or null. */
    getVisitId,

    /** Resolves to the open visit. It belongs to the outlet's stop of today, if there is one. */
    start: (customer) => runSerially(() => startVisit(customer)),

    close: () => runSerially(closeVisit),

    skip: ({ id: stopId, outletId }, reason) => {
      const body = {
        id: device.createId(),
        stopId,
        reason: toStorableText(reason),
        skippedAt: new Date().toISOString(),
      };
      const outletName = snapshot.store.getState().customersById.get(outletId)?.name ?? '';
      return outbox.enqueue({ kind: 'skip', body, outletId, outletName });
    },

    /** Resolves to the payment's id once it is stored. */
    recordPayment: async ({ id: outletId, name: outletName }, { amount, note }) => {
      const visitId = getVisitId(outletId);
      if (!visitId) throw new AppError('visit_required', `no visit is open at outletId=${outletId}`);
      const createdAt = new Date().toISOString();
      /** @type {import('../api/schema').components['schemas']['PaymentCreate']} */
      const body = {
        id: device.createId(),
        outletId,
        visitId,
        amount,
        note: toStorableText(note),
        createdAt,
      };
      await outbox.enqueue({ kind: 'payment', body, outletId, outletName });
      return body.id;
    },
  };
};
