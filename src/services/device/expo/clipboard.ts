import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

import type { Clipboard } from '../types';

export const clipboard: Clipboard = {
  async copy(text) {
    // In a browser, expo-clipboard can report success with nothing copied.
    if (Platform.OS === 'web') return navigator.clipboard.writeText(text);
    const copied = await setStringAsync(text, { ios: { localOnly: true } });
    if (!copied) throw new Error('The clipboard refused the text');
  },
  paste: () => getStringAsync(),
};
