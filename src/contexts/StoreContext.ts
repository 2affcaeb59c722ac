import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { withDraft, type AppStore, type Select } from '../services/store';
import { requiredContext } from './requiredContext';

export const [StoreContext, useAppStore] = requiredContext<AppStore>('StoreContext');

/** Follows one part of the state as the screen shows it, with what is being typed laid over it. */
export function useAppState<T>(select: Select<T>): T {
  return useStore(useAppStore().state, (state) => select(withDraft(state)));
}

/** The same for several parts, gathered in an object or a list that is made anew each time. */
export const useAppStates = <T>(select: Select<T>): T => useAppState(useShallow(select));
