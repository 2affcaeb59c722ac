import { Quicksand_600SemiBold } from '@expo-google-fonts/quicksand/600SemiBold';
import { Quicksand_700Bold } from '@expo-google-fonts/quicksand/700Bold';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Device } from '../services/device/types';
import { watchAnswers } from '../services/recent';
import { listOf, spoolOf, type AppStore } from '../services/store';
import { FONT } from '../services/theme';
import { afterPaint } from './usePainted';

/** Ties the store to the device, and tells when fonts and saved numbers are in. */
export function useLaunch({ lifecycle, screen }: Device, store: AppStore): boolean {
  const [fontsLoaded, fontError] = useFonts({
    [FONT.semiBold]: Quicksand_600SemiBold,
    [FONT.bold]: Quicksand_700Bold,
  });
  const loaded = useStore(store.state, (state) => state.loaded);
  const keepAwake = useStore(store.state, (state) => state.settings.keepAwake);
  const hasWork = useStore(store.state, (state) =>
    [state.fittings.items, listOf(state).pieces, spoolOf(state).legs, state.recent.items].some(
      ({ length }) => length > 0,
    ),
  );
  const ready = loaded && (fontsLoaded || fontError !== null);

  useEffect(() => void store.load(), [store]);
  useEffect(() => (ready ? afterPaint(store.loadLists) : undefined), [store, ready]);
  useEffect(() => {
    const answers = watchAnswers(store);
    const stopListening = lifecycle.onBackground(() => {
      store.flush();
      answers.keepOpenEntry();
    });
    return () => {
      stopListening();
      answers.stop();
    };
  }, [lifecycle, store]);
  useEffect(() => {
    if (hasWork) lifecycle.keepStorage();
  }, [lifecycle, hasWork]);
  useEffect(() => lifecycle.onForeignWrite(store.followForeignWrite), [lifecycle, store]);
  useEffect(() => (keepAwake ? screen.keepAwake() : undefined), [screen, keepAwake]);
  useEffect(() => {
    if (ready) screen.hideSplash();
  }, [screen, ready]);

  return ready;
}
