import { isConnectionError } from '../../api/client';
import { MAX_LINE_COUNT } from '../../config/limits';
import { getToday } from '../../domain/calendar';
import { sortAdjustedLinesFirst } from '../../domain/documents';
import {
  buildDocumentRequest,
  copyLines,
  priceDraft,
  setLineQuantity,
  subtractLines,
} from '../../domain/drafts';
import { getHeldUnits } from '../../domain/returnables';
import { sortBy } from '../../utils/collections';
import { AppError } from '../../utils/errors';
import { createStore } from '../../utils/store';
import { createDraftStore } from './draftStore';
import { createSentDocuments } from './sentDocuments';

/** Orders and returns. A draft lives only on this phone, and hides the server's document of the same id. */
export const createDocuments = (dependencies) => {
  const { api, company, connection, snapshot, createId, getVisitId } = dependencies;
  const store = createStore({ drafts: {}, unsavedIds: [], sendingIds: [], summaries: [], holds: [] });
  const { loadDrafts, getDraft, saveDraft, saveInBackground, removeDraft } = createDraftStore({
    ...dependencies,
    store,
  });
  const {
    loadSummaries,
    getSentDocument,
    acceptDocument,
    reloadDocument,
    recordHold,
    removeSupersededSummaries,
  } = createSentDocuments({ ...dependencies, store });
  const approvingIds = new Set();

  const createDraft = ({ type, outletId, outletName }, lines) => {
    const updatedAt = new Date().toISOString();
    const visitId = getVisitId(outletId);
    return {
      id: createId(),
      type,
      outletId,
      outletName,
      visitId,
      updatedAt,
      wasSent: false,
      lines,
      heldUnits: {},
    };
  };

  const reopenDocument = (document) => {
    const { id, type, outletId, outletName, visitId, updatedAt } = document;
    const draft = { id, type, outletId, outletName, visitId, updatedAt, wasSent: true };
    // In the order on screen, so that the edited row keeps its index.
    const lines = copyLines({ lines: sortAdjustedLinesFirst(document) });
    return { ...draft, lines, heldUnits: getHeldUnits(document) };
  };

  const isLocked = (id) =>
    store.getState().sendingIds.includes(id) ||
    approvingIds.has(id) ||
    (!getDraft(id) && getSentDocument(id).status === 'approved');

  const editLines = (id, getLines) => {
    if (isLocked(id)) return;
    const draft = getDraft(id) ?? reopenDocument(getSentDocument(id));
    const lines = getLines(draft.lines);
    if (lines.length > MAX_LINE_COUNT) {
      throw new AppError('too_many_lines', `lineCount=${lines.length} exceeds ${MAX_LINE_COUNT}`);
    }
    // The server ignores an older version, so the time must grow even if the phone's clock was set back.
    const updatedAt = new Date(Math.max(Date.now(), Date.parse(draft.updatedAt) + 1)).toISOString();
    saveInBackground({ ...draft, lines, updatedAt });
  };

  const requireConnection = () => {
    if (!connection.getState().isOnline) throw new AppError('network', 'request not sent: isOnline=false');
  };

  const getPricedDraft = (draft) =>
    priceDraft(draft, {
      ...store.getState(),
      snapshot: snapshot.store.getState(),
      currency: company.currency,
      today: getToday(company),
    });

  const postDraft = async (draft) => {
    await saveDraft({ ...draft, wasSent: true });
    const pricedDraft = getPricedDraft(draft);
    // The server may hold these units even if its response is lost.
    recordHold(pricedDraft);
    return api.post('/documents', buildDocumentRequest(pricedDraft));
  };

  /** For an approval whose response was lost: moves the units added since then to a new draft. */
  const detachFromApproved = async (draft) => {
    const approvedDocument = await reloadDocument(draft.id);
    await saveDraft(createDraft(draft, subtractLines(draft.lines, approvedDocument.lines)));
    await removeDraft(draft.id);
  };

  /**
   * Resolves to the server's document. On a failure the draft stays.
   * @returns {Promise<import('../../api/schema').components['schemas']['DocumentRead']>}
   */
  const send = async (id) => {
    requireConnection();
    const draft = getDraft(id);
    store.setState({ sendingIds: [...store.getState().sendingIds, id] });
    try {
      const document = acceptDocument(await postDraft(draft));
      await removeDraft(id);
      return document;
    } catch (error) {
      if (error.code === 'document_locked') await detachFromApproved(draft);
      throw error;
    } finally {
      store.setState({ sendingIds: store.getState().sendingIds.filter((otherId) => otherId !== id) });
    }
  };

  /**
   * Sends every draft, oldest first. Resolves to `{ document, error? }` for each, where a failed one's
   * `document` is its draft. After a connection error the rest fail at once, without a timeout each.
   */
  const sendAll = async () => {
    const results = [];
    for (const { id } of sortBy(Object.values(store.getState().drafts), (draft) =>
      Date.parse(draft.updatedAt),
    )) {
      // The user may have sent, emptied or discarded it meanwhile.
      const draft = getDraft(id);
      if (!draft?.lines.length || store.getState().sendingIds.includes(id)) continue;
      const previousError = results.at(-1)?.error;
      try {
        if (previousError && isConnectionError(previousError)) throw previousError;
        results.push({ document: await send(id) });
      } catch (error) {
        results.push({ document: draft, error });
      }
    }
    return results;
  };

  const withdrawDocument = async (id) => {
    try {
      acceptDocument(await api.delete(`/documents/${id}`));
    } catch (error) {
      // The draft's send never arrived.
      if (error.status === 404 && getDraft(id)) return;
      if (error.code !== 'document_locked') throw error;
      // An approval whose response was lost is still in effect, so only the later edits can be discarded.
      await reloadDocument(id);
      await removeDraft(id);
      throw new AppError('document_approved', `document id=${id} is approved`, { cause: error });
    }
  };

  return {
    store,
    getPricedDraft,
    send,
    sendAll,
    removeSupersededSummaries,
    load: () => Promise.all([loadDrafts(), loadSummaries()]),

    /** Returns the id of the customer's draft of that type, or of a new one. */
    openDraft: (type, customer) => {
      const draft = Object.values(store.getState().drafts).find(
        (candidate) =>
          candidate.type === type && candidate.outletId === customer.id && !isLocked(candidate.id),
      );
      if (draft) return saveInBackground({ ...draft, visitId: getVisitId(customer.id) ?? draft.visitId });
      return saveInBackground(createDraft({ type, outletId: customer.id, outletName: customer.name }, []));
    },

    /** Returns the new draft's id. A document rejected for lack of stock has only its dropped lines to copy. */
    copyToDraft: (document) => {
      const droppedLines = document.adjustments.map(({ productId, old }) => ({ productId, qty: old.qty }));
      return saveInBackground(
        createDraft(document, document.lines.length > 0 ? copyLines(document) : droppedLines),
      );
    },

    setQuantity: (id, productId, qty) => editLines(id, (lines) => setLineQuantity(lines, productId, qty)),

    /** Adds the `{ productId, qty }` lines whose products the draft does not have yet. */
    addMissingLines: (id, newLines) =>
      editLines(id, (lines) => [
        ...lines,
        ...newLines.filter((newLine) => !lines.some((line) => line.productId === newLine.productId)),
      ]),

    save: (id) => saveDraft(getDraft(id)),

    approve: async (id) => {
      requireConnection();
      approvingIds.add(id);
      try {
        return acceptDocument(
          await api.post(`/documents/${id}/approve`, { updatedAt: getSentDocument(id).updatedAt }),
        );
      } catch (error) {
        if (error.status === 409) await reloadDocument(id);
        throw error;
      } finally {
        approvingIds.delete(id);
      }
    },

    /** Deletes a draft, and withdraws what the server holds of it, which releases its stock. */
    discard: async (id) => {
      if (getDraft(id)?.wasSent !== false) {
        requireConnection();
        await withdrawDocument(id);
      }
      await removeDraft(id);
    },
  };
};
