import { groupBy } from '../utils/collections';
import { getCompanyDate } from './calendar';

/**
 * @typedef {import('../api/schema').components['schemas']} Schemas
 *
 * @typedef {object} OutboxItem
 * @property {string} id The item's own id. A visit's start and close are two items with one `body.id`.
 * @property {number} sequence The order of sending.
 * @property {'payment' | 'visit' | 'skip' | 'equipmentCheck'} kind
 * @property {Schemas['PaymentCreate' | 'VisitWrite' | 'StopSkipCreate' | 'EquipmentCheckCreate']} body
 * @property {string} outletId
 * @property {string} outletName
 * @property {string | null} photoName The file is deleted with the item.
 * @property {string} queuedAt
 * @property {'pending' | 'synced' | 'failed'} syncState
 * @property {number} retryCount
 * @property {{ status: number, code: string } | null} error `status` is 0 without an HTTP response.
 * @property {boolean} [hasPriority] Set after a 401, so that the item is sent first after sign-in.
 * @property {number} [syncedAt] In epoch milliseconds.
 */

export const isUnsent = (item) => item.syncState !== 'synced';

export const isUnauthorized = (item) => item.syncState === 'failed' && item.error.status === 401;

/** An automatic retry cannot fix a 4xx response, or a photo whose file is missing. */
export const isPermanentError = ({ status, code }) =>
  (status >= 400 && status < 500) || code === 'photo_missing';

/** A payment is the only record of its cash, and a 401 is resolved by signing in, so neither is removable. */
export const isRemovable = (item) =>
  item.syncState === 'failed' &&
  isPermanentError(item.error) &&
  !isUnauthorized(item) &&
  item.kind !== 'payment';

export const isSyncedOn = (item, date, company) =>
  item.syncState === 'synced' && getCompanyDate(item.syncedAt, company) === date;

export const filterByKind = (items, kind) => items.filter((item) => item.kind === kind);

/** The items synced before `today`. A visit's start is kept with its close, or the visit would reopen. */
export const findExpiredItems = (items, today, company) =>
  [...groupBy(items, (item) => item.body.id).values()]
    .filter((group) => group.every((item) => !isUnsent(item) && !isSyncedOn(item, today, company)))
    .flat();
