import { useDisplay } from '../../hooks/useDisplay';
import { GAP_NAME, ownJointOf, type Gaps, type Joint } from '../../services/catalog';
import { PresetField } from '../fields/PresetField';
import { gapChoices, gapPresets } from './choices';

const SOCKET_GAPS = [1 / 16, 1 / 8];
const GAP_OF = {
  'butt-weld': 'rootGap',
  'socket-weld': 'socketGap',
  grooved: 'couplingGap',
} as const;

interface Props {
  joint: Joint;
  value: Gaps;
  onChange(gaps: Partial<Gaps>): void;
  /** They are the shared pipe's, so results follow every key. */
  shared?: boolean;
  untitled?: boolean;
}

/** The gap that goes with a joint, if it has one. */
export function GapChoices({ joint, value, onChange, shared, untitled }: Props) {
  const display = useDisplay();
  const kind = ownJointOf(joint === 'slip-on' ? 'butt-weld' : joint);
  if (kind === 'other') return null;
  const name = GAP_OF[kind];
  const inSocket = kind === 'socket-weld';
  return (
    <PresetField
      id="gap"
      kind="gap"
      label={GAP_NAME[kind]}
      beside={untitled}
      presetsOnly={inSocket}
      presets={gapChoices('gap', inSocket ? SOCKET_GAPS : gapPresets(display), display)}
      value={value[name]}
      onChange={(gap) => onChange({ [name]: gap })}
      write={
        shared ? ({ pipe }, gap) => ({ pipe: { ...pipe, [name]: gap?.value ?? 0 } }) : undefined
      }
    />
  );
}
