import { getStringAsync, hasStringAsync, setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

import type { Clipboard } from '../types';

export const clipboard: Clipboard = {
  async copy(text) {
    // In a browser, expo-clipboard can report success with nothing copied.
    if (Platform.OS === 'web') return navigator.clipboard.writeText(text);
    const copied = await setStringAsync(text, { ios: { localOnly: true } });
    if (!copied) throw new Error('The clipboard refused the text');
  },
  async paste() {
    const text = await getStringAsync();
    // When its prompt is refused, iOS gives an empty string, yet still says that it has one.
    if (!text && Platform.OS === 'ios' && (await hasStringAsync()))
      throw new Error('Pasting was not allowed');
    return text;
  },
};
