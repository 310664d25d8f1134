import { AppState } from 'react-native';

export const lifecycle = {
  /** Returns the function that unsubscribes. */
  onForeground: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },
};
