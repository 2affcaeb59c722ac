import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AppState, AppStore, Select } from '../services/store';
import { requiredContext } from './requiredContext';

export const [StoreContext, useAppStore] = requiredContext<AppStore>('StoreContext');

/** The state as a part of the screen shows it, with what is being typed laid over it. */
export const [FollowedContext, useFollowed] = requiredContext<StoreApi<AppState>>('ShownProvider');

/** Follows one part of that state. */
export const useAppState = <T>(select: Select<T>): T => useStore(useFollowed(), select);

/** The same for several parts, gathered in an object or a list that is made anew each time. */
export const useAppStates = <T>(select: Select<T>): T => useAppState(useShallow(select));
