export const REQUEST_TIMEOUT_MS = 15_000;
export const OUTDATED_AFTER_MS = 24 * 60 * 60 * 1000;
export const DOUBLE_TAP_MS = 400;
export const MAX_QTY = 1_000_000;
export const MAX_LINE_COUNT = 2_000;
export const MAX_NOTE_LENGTH = 500;
export const MAX_PAGE_SIZE = 200;
export const AMOUNT_LIMIT = 10 ** 12;
