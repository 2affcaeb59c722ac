import { useState, type ComponentProps } from 'react';
import { shallow } from 'zustand/shallow';

import { useAppState, useFollowed } from '../../contexts/StoreContext';
import { useAtRest } from '../../hooks/useAtRest';
import type { Draw } from '../../services/drawing';
import { BOOKKEEPING, type RecordName } from '../../services/records';
import { FIRST_STATE, problemOf, type AppState } from '../../services/store';
import { Diagram } from './Diagram';

interface Props extends Omit<ComponentProps<typeof Diagram>, 'draw'> {
  /** What it draws. Besides the pipe, My fittings and the settings, nothing else redraws it. */
  of: RecordName;
  /** The part of that which is being typed. */
  focus?: number;
  draw(state: AppState, focus?: number): Draw;
}

const basisOf = (state: AppState, of: RecordName, focus?: number) => ({
  ...state.settings,
  lastTab: FIRST_STATE.settings.lastTab,
  record: state[of],
  focus,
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
export function LiveDiagram({ of, focus, draw, ...rest }: Props) {
  const followed = useFollowed();
  const [drawn, setDrawn] = useState(() => basisOf(followed.getState(), of, focus));
  const isOutdated = (state: AppState) =>
    differs(state[of], drawn.record) ||
    !shallow({ ...basisOf(state, of, focus), record: drawn.record }, drawn);
  const outdated = useAppState(isOutdated);
  useAtRest((state) => isOutdated(state) && setDrawn(basisOf(state, of, focus)));

  const { record, pipe, fittings, entry, focus: part, ...settings } = drawn;
  // Among the props, the compiler would work it out again for a change in any of them.
  const asDrawn = draw({ ...FIRST_STATE, [of]: record, pipe, fittings, entry, settings }, part);
  return <Diagram {...rest} draw={asDrawn} outdated={outdated} />;
}
