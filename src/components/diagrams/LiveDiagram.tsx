import { useState, type ComponentProps } from 'react';
import { shallow } from 'zustand/shallow';

import { useAppState, useFollowed } from '../../contexts/StoreContext';
import { useAtRest } from '../../hooks/useAtRest';
import type { Draw } from '../../services/drawing';
import { BOOKKEEPING, type RecordName } from '../../services/records';
import { FIRST_STATE, problemOf, type AppState, type Select } from '../../services/store';
import { Diagram } from './Diagram';

interface Props extends Omit<ComponentProps<typeof Diagram>, 'draw'> {
  /** What it draws. Besides the pipe, My fittings and the settings, nothing else redraws it. */
  of: RecordName;
  draw: Select<Draw>;
}

const basisOf = (state: AppState, of: RecordName) => ({
  ...state.settings,
  lastTab: FIRST_STATE.settings.lastTab,
  record: state[of],
  pipe: state.pipe,
  fittings: state.fittings,
  entry: problemOf(state) && state.entry,
});

type Parts = Record<string, unknown>;

const differs = (a?: object | null, b?: object | null) =>
  a !== b &&
  Object.keys({ ...a, ...b }).some(
    (key) => !BOOKKEEPING.includes(key) && (a as Parts)?.[key] !== (b as Parts)?.[key],
  );

/** A diagram that is redrawn after the cards, once typing pauses. Until then it shows no figures, so never an old one. */
export function LiveDiagram({ of, draw, ...rest }: Props) {
  const followed = useFollowed();
  const [drawn, setDrawn] = useState(() => basisOf(followed.getState(), of));
  const isOutdated = (state: AppState) =>
    differs(state[of], drawn.record) ||
    !shallow({ ...basisOf(state, of), record: drawn.record }, drawn);
  const outdated = useAppState(isOutdated);
  useAtRest((state) => isOutdated(state) && setDrawn(basisOf(state, of)));

  const { record, pipe, fittings, entry, ...settings } = drawn;
  return (
    <Diagram
      {...rest}
      draw={draw({ ...FIRST_STATE, [of]: record, pipe, fittings, entry, settings })}
      outdated={outdated}
    />
  );
}
