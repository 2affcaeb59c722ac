import { useStore } from 'zustand';

import { requiredContext } from './requiredContext';
import type { AppState, AppStore } from '../services/store';

export const [StoreContext, useAppStore] = requiredContext<AppStore>('StoreContext');

export function useAppState<T>(select: (state: AppState) => T): T {
  return useStore(useAppStore().state, select);
}
