/** Unicode isolates, which keep a value's characters in order inside text of the other direction. */

export const isolateLtr = (text) => `\u2066${text}\u2069`;

/** Isolates `text` in the direction of its first letter, if that can differ from the screen's. */
export const isolateText = (text, isRtl) =>
  isRtl || /[\u0600-\u06ff]/.test(text) ? `\u2068${text}\u2069` : text;
