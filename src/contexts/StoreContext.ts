import { useStore } from 'zustand';

import type { AppState, AppStore } from '../services/store';
import { requiredContext } from './requiredContext';

export const [StoreContext, useAppStore] = requiredContext<AppStore>('StoreContext');

export function useAppState<T>(select: (state: AppState) => T): T {
  return useStore(useAppStore().state, select);
}
