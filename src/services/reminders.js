import { updateTriggers } from '../domain/reminders';
import { createSerialQueue } from '../utils/async';
import { createStore } from '../utils/store';

const TRIGGERS_KEY = 'reminderTriggers';

/** The owner's reminder switches, and the local notifications that follow from them. */
export const createReminders = ({ device, company, cacheStorage }) => {
  /** `triggers` has a key for each enabled product. `error` is the failure of the last update. */
  const store = createStore({ triggers: {}, error: null });
  const runSerially = createSerialQueue();
  let reminders = [];
  let isStopped = false;

  const applyChange = async (changeTriggers) => {
    const now = Date.now();
    const storedTriggers = (await cacheStorage.read(TRIGGERS_KEY)) ?? {};
    const triggers = updateTriggers(changeTriggers(storedTriggers), reminders, now, company);
    if (JSON.stringify(triggers) !== JSON.stringify(storedTriggers))
      await cacheStorage.write(TRIGGERS_KEY, triggers);
    store.setState({ triggers });

    // Sign-out has cancelled the notifications. No `await` may come between this check and the call.
    if (isStopped) return;
    await device.notifications.replaceScheduled(
      reminders
        .filter(({ productId }) => triggers[productId]?.notifyAt > now)
        .map(({ productId, title, body }) => ({
          id: `reorder-${productId}`,
          title,
          body,
          date: new Date(triggers[productId].notifyAt),
        })),
    );
  };

  /** Resolves to null, or to the error. */
  const enqueueChange = (changeTriggers) =>
    runSerially(async () => {
      const error = await applyChange(changeTriggers).then(
        () => null,
        (failure) => failure,
      );
      store.setState({ error });
      return error;
    });

  return {
    store,

    /** @param {{ productId: string, nextDate: string, title: string, body: string }[]} [latestReminders] */
    reschedule: (latestReminders = reminders) => {
      reminders = latestReminders;
      return enqueueChange((triggers) => triggers);
    },

    setEnabled: (productId, isEnabled) =>
      enqueueChange(({ [productId]: trigger = {}, ...otherTriggers }) =>
        isEnabled ? { ...otherTriggers, [productId]: trigger } : otherTriggers,
      ),

    stop: () => {
      isStopped = true;
    },
  };
};
