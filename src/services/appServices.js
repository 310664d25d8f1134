import { createI18n } from '../i18n';
import { createStore } from '../utils/store';
import { createLanguageSetting } from './language';
import { createSession } from './session';
import { createStorage } from './storage';

/** The services that exist before sign-in. `device` is src/device, or stand-ins with its shape. */
export const createAppServices = (device) => {
  const storage = createStorage(device.storage);
  const i18n = createI18n();
  const connection = createStore({ isOnline: true });
  const language = createLanguageSetting({ localization: device.localization, storage, i18n });
  const session = createSession({ device, storage, connection });

  const handleConnectionChange = (isOnline) => {
    if (isOnline !== connection.getState().isOnline) connection.setState({ isOnline });
  };

  return {
    device,
    i18n,
    connection,
    language,
    session,

    /** Returns the function that stops what this one and `restore` started. */
    start: () => {
      const unsubscribe = device.network.onConnectionChange(handleConnectionChange);
      return () => {
        unsubscribe();
        session.store.getState().workspace?.stop();
      };
    },

    restore: async () => {
      await language.restore();
      await session.restore();
    },
  };
};
