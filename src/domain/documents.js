/** @typedef {import('../api/schema').components['schemas']} Schemas */

export const isAwaitingApproval = (document) =>
  document.status === 'confirmed' || document.status === 'adjusted';

export const isEditable = (document) => document.status === 'draft' || isAwaitingApproval(document);

/** Changed lines come first, so that none is approved unseen at the end of a long order. */
export const sortAdjustedLinesFirst = ({ lines, adjustments = [] }) => {
  const adjustedIds = new Set(adjustments.map((adjustment) => adjustment.productId));
  const isAdjusted = (line) => adjustedIds.has(line.productId);
  return [...lines.filter(isAdjusted), ...lines.filter((line) => !isAdjusted(line))];
};

const isLaterVersion = (summary, otherSummary) => {
  const sentDifference = Date.parse(summary.sentAt) - Date.parse(otherSummary.sentAt);
  return sentDifference > 0 || (sentDifference === 0 && isAwaitingApproval(otherSummary));
};

/**
 * Merges the last refresh's summaries with the responses to this phone's own calls. Either can be the later.
 * @param {Schemas['DocumentSummary'][]} syncedSummaries
 * @param {Schemas['DocumentSummary'][]} localSummaries
 */
export const mergeSummaries = (syncedSummaries, localSummaries) => {
  const summariesById = new Map(syncedSummaries.map((summary) => [summary.id, summary]));
  for (const summary of localSummaries) {
    const synced = summariesById.get(summary.id);
    if (!synced || isLaterVersion(summary, synced)) summariesById.set(summary.id, summary);
  }
  return [...summariesById.values()];
};
