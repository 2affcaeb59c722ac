import { ElbowMode } from './ElbowMode';
import { LengthMode } from './LengthMode';
import { useCutMode } from '../../../hooks/useCutMode';

const MODES = { length: LengthMode, elbow: ElbowMode };

export function CutScreen() {
  const Mode = MODES[useCutMode()];
  return <Mode />;
}
