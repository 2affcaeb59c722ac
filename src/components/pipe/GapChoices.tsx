import { useAppStore } from '../../contexts/StoreContext';
import { useDisplay } from '../../hooks/useDisplay';
import { usePipeChoice } from '../../hooks/usePipe';
import type { Joint } from '../../services/catalog';
import { TitledChoices } from '../controls/Choices';
import { PresetField } from '../fields/PresetField';
import { gapChoices, gapPresets } from './choices';

const SOCKET_GAPS = [1 / 16, 1 / 8];

/** The gap that goes with a joint: a root gap, a socket gap, or none to choose. */
export function GapChoices({ joint }: { joint: Joint }) {
  const store = useAppStore();
  const display = useDisplay();
  const { rootGap, socketGap } = usePipeChoice();

  if (joint === 'other') return null;
  if (joint === 'socket-weld') {
    return (
      <TitledChoices
        label="Gap at the socket bottom"
        choices={gapChoices('gap', SOCKET_GAPS, display)}
        value={socketGap}
        onChange={(gap) => store.choosePipe({ socketGap: gap })}
      />
    );
  }
  return (
    <PresetField
      id="gap"
      label="Root gap"
      kind="gap"
      presets={gapChoices('gap', gapPresets(display), display)}
      value={rootGap}
      onChange={(gap) => store.choosePipe({ rootGap: gap })}
      write={({ pipe }, gap) => ({ pipe: { ...pipe, rootGap: gap?.value ?? 0 } })}
    />
  );
}
