import { useAppState } from '../contexts/StoreContext';
import type { PipeSetup } from '../services/catalog';

export const usePipeChoice = () => useAppState((state) => state.pipe);

/** The pipe that the calculators share, or null until the user has picked a size. */
export function usePipe(): PipeSetup | null {
  const choice = usePipeChoice();
  return choice.size === null ? null : { ...choice, size: choice.size };
}
