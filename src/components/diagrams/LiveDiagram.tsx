import type { ComponentProps } from 'react';

import { useSettled } from '../../hooks/useSettled';
import type { Draw } from '../../services/drawing';
import type { RecordName } from '../../services/records';
import { FIRST_STATE, problemOf, type Select } from '../../services/store';
import { Diagram } from './Diagram';

interface Props extends Omit<ComponentProps<typeof Diagram>, 'draw'> {
  /** What it draws. Besides the pipe, My fittings and the settings, nothing else redraws it. */
  of: RecordName;
  draw: Select<Draw>;
}

/** A diagram that is redrawn after the cards, and not before typing pauses. Until then it shows no figures, so never an old one. */
export function LiveDiagram({ of, draw, ...rest }: Props) {
  const [basis, outdated] = useSettled((state) => ({
    ...state.settings,
    lastTab: FIRST_STATE.settings.lastTab,
    record: state[of],
    pipe: state.pipe,
    fittings: state.fittings,
    entry: problemOf(state) && state.entry,
  }));
  const { record, pipe, fittings, entry, ...settings } = basis;
  return (
    <Diagram
      {...rest}
      draw={draw({ ...FIRST_STATE, [of]: record, pipe, fittings, entry, settings })}
      outdated={outdated}
    />
  );
}
