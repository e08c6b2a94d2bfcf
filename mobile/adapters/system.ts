import { Appearance, Share } from 'react-native';

import { openSettings, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import type { System } from '@/services/services';

export const system: System = {
  async openPage(url) {
    await openBrowserAsync(url);
  },
  async openMail(address) {
    await openURL(`mailto:${address}`);
  },
  openSettings: () => openSettings(),
  setColorScheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'auto' : theme),
  async shareText(message) {
    await Share.share({ message });
  },
};
