import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

/** Like useStore, for state that changes on each tap: a hidden screen renders once, when it is shown again. */
export const useFocusedStore = (store, select) => {
  const navigation = useNavigation();

  const subscribe = useCallback(
    (listener) => {
      const subscriptions = [
        store.subscribe(() => navigation.isFocused() && listener()),
        navigation.addListener('focus', listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [store, navigation],
  );

  return useSyncExternalStore(subscribe, () => select(store.getState()));
};
