import { BackHandler, Platform } from 'react-native';

import type { Lifecycle } from '../types';

const layers: (() => void)[] = [];
/** How many of the app's own entries the browser's history has before the present one. */
let depth: number | undefined;

const depthOf = (state: unknown) => Number((state as { layers?: number } | null)?.layers ?? 0);

/**
 * Gives each open layer a history entry for Back to spend. One that closes by other means leaves
 * its entry for the next: going back to drop it could cancel a navigation that is under way.
 */
function coverLayers() {
  depth = depthOf(history.state);
  while (depth < layers.length) history.pushState({ layers: ++depth }, '');
}

function onHistoryMove({ state }: PopStateEvent) {
  const wentBack = depthOf(state) < (depth ?? 0);
  depth = depthOf(state);
  if (!wentBack) return;
  const close = layers.at(-1);
  if (!close) return history.back();
  close();
  // A form may stay open to ask about its changes, and then needs its entry again.
  setTimeout(coverLayers, 100);
}

function inBrowser(listener: () => void) {
  if (depth === undefined) window.addEventListener('popstate', onHistoryMove);
  layers.push(listener);
  coverLayers();
  return () => void layers.splice(layers.lastIndexOf(listener), 1);
}

function onPhone(listener: () => void) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

export const onBack: Lifecycle['onBack'] = Platform.OS === 'web' ? inBrowser : onPhone;
