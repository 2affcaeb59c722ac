import { ModeScreens } from '../../calculator/Modes';
import { BranchMode } from './BranchMode';
import { ElbowMode } from './ElbowMode';
import { LengthMode } from './LengthMode';
import { MiterMode } from './MiterMode';
import { SpoolMode } from './SpoolMode';

export const CutScreen = () => (
  <ModeScreens
    tab="cut"
    screens={{
      length: () => <LengthMode />,
      spool: () => <SpoolMode />,
      elbow: () => <ElbowMode />,
      miter: () => <MiterMode />,
      branch: () => <BranchMode />,
    }}
  />
);
