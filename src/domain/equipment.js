/** Equipment checks, merged from the snapshot and the outbox. */
import { getCompanyDate } from './calendar';
import { filterByKind } from './outboxItems';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

export const CONDITIONS = ['ok', 'damaged', 'missing'];

export const isPhotoRequired = (condition) => condition !== 'missing';

/** The outbox's checks of one piece of equipment, oldest first. */
export const listLocalChecks = (outboxItems, equipmentId) =>
  filterByKind(outboxItems, 'equipmentCheck')
    .filter((item) => item.body.equipmentId === equipmentId)
    .map(({ body, photoName, syncState, error }) => ({ ...body, photoName, syncState, error }));

export const isTakenOn = (check, date, company) => getCompanyDate(check.takenAt, company) === date;

/**
 * The phone's own record wins unless the server has a later one. Null if there is no check.
 * @param {Schemas['EquipmentRead']} equipment
 * @param {import('./outboxItems').OutboxItem[]} outboxItems
 */
export const findLastCheck = ({ id, lastCheck: serverCheck }, outboxItems) => {
  const localChecks = listLocalChecks(outboxItems, id);
  const localCheck = localChecks.at(-1) ?? null;
  if (!serverCheck || localChecks.some((check) => check.id === serverCheck.id)) return localCheck;
  const isLocalLater = localCheck && Date.parse(localCheck.takenAt) >= Date.parse(serverCheck.takenAt);
  return isLocalLater ? localCheck : { ...serverCheck, syncState: 'synced' };
};
