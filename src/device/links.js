import * as Linking from 'expo-linking';

export const links = {
  /** Rejects when no app on the phone opens `url`. */
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
