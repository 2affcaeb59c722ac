import { useState } from 'react';

import { useKeypad } from '../contexts/KeypadContext';
import { useAppState, useAppStore } from '../contexts/StoreContext';
import { cursorOf, goWay, openStep, type Offsetting } from '../services/calculators';
import type { Way } from '../services/spool';
import { problemOf, spoolOf } from '../services/store';
import { useSpool } from './useSpool';

/** Typing a spool: which step is open, and what the directions and Offset do. */
export function useSpoolEntry() {
  const store = useAppStore();
  const keypad = useKeypad();
  const spool = useSpool();
  const open = useAppState(openStep);
  const [offsetting, setOffsetting] = useState<Offsetting>(null);
  const [last, setLast] = useState<number>();
  if (open && open.leg !== last) setLast(open.leg);
  if (typeof offsetting === 'number' && open?.leg !== offsetting) setOffsetting(null);

  return {
    open,
    last,
    offsetting,
    toggleOffset: () => setOffsetting(offsetting === 'armed' ? null : 'armed'),

    go(way: Way) {
      // Like Next, a direction waits for an invalid entry to be mended.
      if (problemOf(store.shown())) return;
      const cursor = cursorOf(store.shown());
      keypad.commit();
      const now = spoolOf(store.shown());
      const next = goWay(now, way, cursor, offsetting, last);
      const isBlank = now.legs.find(({ id }) => id === next.leg)?.steps[next.step]?.inches === null;
      if (!spool.change(() => next.spool, isBlank)) return;
      spool.type(next.leg, next.step);
      setOffsetting(offsetting === 'armed' || offsetting === next.leg ? next.leg : null);
    },

    /** Has a stock angle supply the open offset's run, which ends its entry. */
    runAt(angleDeg?: number) {
      if (open) spool.changeLeg(open.leg, { angleDeg });
      setOffsetting(null);
    },
  };
}

export type SpoolEntry = ReturnType<typeof useSpoolEntry>;
