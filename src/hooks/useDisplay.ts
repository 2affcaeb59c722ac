import { useAppStates } from '../contexts/StoreContext';
import type { Display } from '../services/calc';

export const useDisplay = (): Display =>
  useAppStates(({ settings: { lengths, decimals } }) => ({ lengths, decimals }));
