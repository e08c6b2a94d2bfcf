import { setStringAsync } from 'expo-clipboard';

import { showToast } from '@/stores/toast';

import { system } from '../../mobile/adapters/system';

import type { System } from '@/services/services';

export const browserSystem: System = {
  openPage: system.openPage,
  async openMail() {
    showToast({ message: 'On a phone, this starts an email.' });
  },
  async openSettings() {
    showToast({ message: 'On a phone, this opens the system settings.' });
  },
  setColorScheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
  async shareText(text) {
    await setStringAsync(text);
    showToast({ message: 'Copied. On a phone, this opens the share sheet.' });
  },
};
