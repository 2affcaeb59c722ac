import { useAppState } from '../contexts/StoreContext';

export const useCutMode = () => useAppState((state) => state.cut?.cutMode ?? 'length');
