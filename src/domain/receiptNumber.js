/** The first 12 hex digits of a UUID in groups of four. It exists offline, and numbers documents too. */
export const getReceiptNumber = (id) =>
  id.replace(/-/g, '').slice(0, 12).toUpperCase().match(/.{4}/g).join('-');
