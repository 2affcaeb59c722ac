import { SIMPLE } from '../../../services/calculators';
import { drawSimple } from '../../../services/drawing';
import type { AppState } from '../../../services/store';
import { ModeScreens, ModeSwitch } from '../../calculator/Modes';
import { OffsetLayout } from '../../calculator/OffsetLayout';
import { JumpMode } from './JumpMode';
import { RackMode } from './RackMode';

function draw(state: AppState) {
  const { job, fitUp } = SIMPLE.worked(state);
  return drawSimple(job, fitUp, state.settings.simpleTurn, state.settings);
}

const OneLine = () => (
  <OffsetLayout offset={SIMPLE} draw={draw} modes={<ModeSwitch mode="single" />} />
);

export const SimpleScreen = () => (
  <ModeScreens
    tab="simple"
    screens={{ single: () => <OneLine />, rack: () => <RackMode />, jump: () => <JumpMode /> }}
  />
);
