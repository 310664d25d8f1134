import { groupBy } from '../utils/collections';
import { getCompanyDate } from './calendar';

export const isUnsent = (item) => item.syncState !== 'synced';

export const isUnauthorized = (item) => item.syncState === 'failed' && item.error.status === 401;

export const isClientError = ({ status }) => status >= 400 && status < 500;

/** Whether the server rejected the item's content, so that sending it again unchanged is unlikely to help. */
export const isRefused = (item) =>
  item.syncState === 'failed' && isClientError(item.error) && !isUnauthorized(item);

export const isRemovable = (item) => isRefused(item) && item.kind !== 'payment';

export const isSyncedOn = (item, date, company) =>
  item.syncState === 'synced' && getCompanyDate(item.syncedAt, company) === date;

export const filterByKind = (items, kind) => items.filter((item) => item.kind === kind);

/** The items synced before `today`. A visit's start is kept with its close, or the visit would reopen. */
export const findExpiredItems = (items, today, company) =>
  [...groupBy(items, (item) => item.body.id).values()]
    .filter((group) => group.every((item) => !isUnsent(item) && !isSyncedOn(item, today, company)))
    .flat();
