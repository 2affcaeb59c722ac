import { getStringAsync, hasStringAsync, setStringAsync } from 'expo-clipboard';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { printAsync } from 'expo-print';
import { Platform } from 'react-native';

import { clipboard } from '../../src/services/device/expo/clipboard';
import { haptics } from '../../src/services/device/expo/haptics';
import { printer } from '../../src/services/device/expo/printer';
import { cutListDocument } from '../../src/services/print';
import { INCHES } from '../support/arbitraries';

jest.mock('expo-clipboard');
jest.mock('expo-haptics');
jest.mock('expo-print');

test('a key tap uses the haptic that needs no permission', async () => {
  await haptics.tap('light');
  const calls = [impactAsync.mock.calls, performAndroidHapticsAsync.mock.calls];
  expect(calls).toEqual(Platform.OS === 'android' ? [[], [['keyboard-tap']]] : [[['light']], []]);
});

test('a copy stays on this device, and a false from the clipboard is a failure', async () => {
  setStringAsync.mockResolvedValue(false);
  await expect(clipboard.copy('3″')).rejects.toThrow();
  expect(setStringAsync).toHaveBeenCalledWith('3″', { ios: { localOnly: true } });
});

test('a canceled print is no failure, and any other refusal is', async () => {
  printAsync
    .mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })
    .mockRejectedValueOnce(new Error('Jammed'));
  await expect(printer.print({ html: '' })).resolves.toBeUndefined();
  await expect(printer.print({ html: '' })).rejects.toThrow('Jammed');
});

// ClipboardModule.swift gives "" for a refused prompt, while hasStrings, which never prompts, stays true.
test('on iOS a refused paste is not an empty clipboard', async () => {
  getStringAsync.mockResolvedValue('');
  hasStringAsync.mockResolvedValue(true);
  expect(await clipboard.paste().catch(() => 'refused')).toBe(
    Platform.OS === 'ios' ? 'refused' : '',
  );
  hasStringAsync.mockResolvedValue(false);
  expect(await clipboard.paste()).toBe('');
});

// PrintOptions.swift reads `margins`, in points, by side.
test('a page’s margins go to the printer beside its CSS', async () => {
  printAsync.mockResolvedValue();
  await printer.print(cutListDocument('', [], 'a4', INCHES));
  expect(printAsync).toHaveBeenLastCalledWith({
    html: expect.stringContaining('margin: 0.6in'),
    width: 595,
    height: 842,
    margins: { top: 43, right: 43, bottom: 43, left: 43 },
  });
});
