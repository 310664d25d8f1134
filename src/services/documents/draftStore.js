import { isPersistent } from '../../domain/drafts';

/** Keeps `drafts` of the documents' `store` on the phone, one storage key for each. */
export const createDraftStore = ({ store, draftStorage }) => {
  const setUnsaved = (id, isUnsaved) => {
    const { unsavedIds } = store.getState();
    if (unsavedIds.includes(id) === isUnsaved) return;
    store.setState({
      unsavedIds: isUnsaved ? [...unsavedIds, id] : unsavedIds.filter((otherId) => otherId !== id),
    });
  };

  const saveDraft = async (draft) => {
    store.setState({ drafts: { ...store.getState().drafts, [draft.id]: draft } });
    try {
      await (isPersistent(draft) ? draftStorage.write(draft.id, draft) : draftStorage.remove(draft.id));
      setUnsaved(draft.id, false);
    } catch (error) {
      setUnsaved(draft.id, true);
      throw error;
    }
  };

  /** A failure shows in `unsavedIds`, and the next edit writes the whole draft again. */
  const saveInBackground = (draft) => {
    saveDraft(draft).catch(() => {});
    return draft.id;
  };

  const removeDraft = (id) => {
    const { [id]: _, ...drafts } = store.getState().drafts;
    store.setState({ drafts });
    return draftStorage.remove(id);
  };

  const loadDrafts = async () => {
    const drafts = await draftStorage.readAll();
    store.setState({ drafts: Object.fromEntries(drafts.map((draft) => [draft.id, draft])) });
  };

  const getDraft = (id) => store.getState().drafts[id];

  return { loadDrafts, getDraft, saveDraft, saveInBackground, removeDraft };
};
