import { useAppStore } from '../../contexts/StoreContext';
import { useDisplay } from '../../hooks/useDisplay';
import { usePipeChoice } from '../../hooks/usePipe';
import { formatFine, lengthScale, MM_PER_INCH, type Display } from '../../services/calc';
import type { Joint } from '../../services/catalog';
import { TitledChoices } from '../controls/Choices';
import { PresetField } from '../fields/PresetField';

const ROOT_GAPS = [0, 1 / 16, 3 / 32, 1 / 8];
const METRIC_ROOT_GAPS = [0, 2, 3, 4].map((mm) => mm / MM_PER_INCH);
const SOCKET_GAPS = [1 / 16, 1 / 8];

const gapChoices = (gaps: number[], display: Display) =>
  gaps.map((value) => {
    const text = formatFine(value, display);
    return {
      value,
      text: value ? text : 'None',
      testID: `gap-${value && text.replace(/[″ ]/, '')}`,
    };
  });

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
        choices={gapChoices(SOCKET_GAPS, display)}
        value={socketGap}
        onChange={(gap) => store.choosePipe({ socketGap: gap })}
      />
    );
  }
  return (
    <PresetField
      id="gap"
      label="Root gap"
      scale={lengthScale(display, 'gap')}
      presets={gapChoices(display.lengths === 'mm' ? METRIC_ROOT_GAPS : ROOT_GAPS, display)}
      value={rootGap}
      onChange={(gap) => store.choosePipe({ rootGap: gap })}
    />
  );
}
