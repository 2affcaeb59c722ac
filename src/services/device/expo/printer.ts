import { printAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { Printer } from '../types';

const FRAME_ID = 'print-frame';

/** In a browser, expo-print would print the app's own page. The frame stays until the next print. */
async function printInFrame(html: string) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title: 'Print',
    inert: true,
    srcdoc: html,
  });
  frame.style.cssText = 'position:fixed;top:0;width:0;height:0;border:0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  if (!frame.contentWindow) throw new Error('The print frame did not load');
  frame.contentWindow.print();
}

export const printer: Printer = {
  // expo-print starts iOS on two-sided, and tells Android's dialog of no paper size.
  leftToUser: Platform.select({ ios: 'sides', android: 'paper', default: null }),

  async print({ margin, ...page }) {
    if (Platform.OS === 'web') return printInFrame(page.html);
    // iOS takes its margins from here, and Android from the page's own CSS.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    await printAsync({ ...page, margins }).catch((error: { code?: string }) => {
      // This is how iOS reports a dialog closed without printing.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
};
