import { createContext, useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import Dialog from '../components/Dialog';
import OptionSheet from '../components/OptionSheet';
import { describeError } from '../i18n/describeError';
import { useDevice } from './ServicesContext';

const DialogContext = createContext(null);

let lastRequestId = 0;

/** Dialogs and sheets are queued in one Modal, since iOS silently refuses to present a second one. */
export const DialogProvider = ({ children }) => {
  const { t } = useTranslation();
  const { haptics, links } = useDevice();
  const [requests, setRequests] = useState([]);

  const dialog = useMemo(() => {
    const open = (Component, props) =>
      new Promise((resolve) => {
        const request = { id: ++lastRequestId, Component, props, resolve };
        setRequests((openRequests) => [...openRequests, request]);
      });

    /** Resolves to whether the user confirmed. */
    const confirm = async ({ confirmLabel, tone = 'primary', ...content }) => {
      const actions = [
        { label: confirmLabel, value: true, variant: tone === 'danger' ? 'danger' : 'primary' },
        { label: t('common.cancel'), value: false, variant: 'plain' },
      ];
      return Boolean(await open(Dialog, { ...content, tone, actions }));
    };

    const inform = (content) => open(Dialog, { ...content, actions: [{ label: t('common.ok') }] });

    return {
      /** Resolves to the value that `Component` passes to its `onClose`. `props.title` names it. */
      open,
      confirm,
      inform,
      /** Resolves to the chosen option's `value`, or to undefined. */
      choose: (props) => open(OptionSheet, props),
      showError: (error, title) => {
        haptics.playError();
        return inform({
          icon: 'alert-circle-outline',
          tone: 'danger',
          title,
          message: describeError(error, t),
        });
      },
      /** For a denied permission. */
      offerSettings: async (content) => {
        const confirmLabel = t('common.openSettings');
        if (await confirm({ ...content, tone: 'warning', confirmLabel })) await links.openSettings();
      },
    };
  }, [t, haptics, links]);

  const [request] = requests;

  const handleClose = (value) => {
    setRequests((openRequests) => openRequests.filter((openRequest) => openRequest !== request));
    request.resolve(value);
  };

  return (
    <DialogContext.Provider value={dialog}>
      {children}
      {request && (
        <Modal
          transparent
          statusBarTranslucent
          aria-label={request.props.title}
          onRequestClose={() => handleClose()}
        >
          <request.Component key={request.id} {...request.props} onClose={handleClose} />
        </Modal>
      )}
    </DialogContext.Provider>
  );
};

export const useDialog = () => useContext(DialogContext);
