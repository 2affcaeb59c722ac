import { useAppState } from '../contexts/StoreContext';
import { pipeOf } from '../services/store';

export const usePipeChoice = () => useAppState((state) => state.pipe);

export const usePipe = () => useAppState(pipeOf);
