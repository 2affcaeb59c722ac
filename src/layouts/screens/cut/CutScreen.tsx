import { useCutMode } from '../../../hooks/useCutMode';
import { BranchMode } from './BranchMode';
import { ElbowMode } from './ElbowMode';
import { LengthMode } from './LengthMode';
import { MiterMode } from './MiterMode';
import { SpoolMode } from './SpoolMode';

const MODES = {
  length: LengthMode,
  spool: SpoolMode,
  elbow: ElbowMode,
  miter: MiterMode,
  branch: BranchMode,
};

export function CutScreen() {
  const Mode = MODES[useCutMode()];
  return <Mode />;
}
