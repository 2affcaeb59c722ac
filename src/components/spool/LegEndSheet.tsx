import { useState } from 'react';

import { useAppStore } from '../../contexts/StoreContext';
import { useSpool } from '../../hooks/useSpool';
import { answerOf } from '../../services/calc';
import { fitEnd, type Part } from '../../services/catalog';
import type { PipeChoice } from '../../services/records';
import { startOf, withLeg, type LegEnd, type WorkedLeg } from '../../services/spool';
import { spoolOf } from '../../services/store';
import { EndSheet } from '../picker/EndSheet';
import { END_TITLE } from './LegTools';

/** Picks the parts at one end of a leg. */
export function LegEndSheet({
  worked: { route, next },
  end,
  onClose,
}: {
  worked: WorkedLeg;
  end: LegEnd;
  onClose(): void;
}) {
  const store = useAppStore();
  const spool = useSpool();
  const { leg, size, number } = route;
  const [current] = useState(() => {
    const joint = answerOf((end === 'start' ? route : next)?.joint ?? { status: 'incomplete' });
    // A flange that came in by itself is there to build on. An elbow goes on after whatever is picked.
    const mate = joint?.echo
      ? []
      : (joint?.[end === 'start' ? 'after' : 'before'].slice(0, 1) ?? []);
    return {
      parts: leg[end] ?? (mate.length > 0 ? mate : null),
      pipe: { ...spoolOf(store.shown()).pipe, size },
    };
  });

  const finish = (picked: Part[] | null, pipe: PipeChoice) => {
    const parts = picked?.length ? picked : undefined;
    const saved = store.shown().fittings.items;
    const outer = fitEnd(leg.start ?? [], { pipe: current.pipe, saved });
    const incoming = route.parent
      ? (outer.open?.size ?? outer.parts.at(-1)?.near.size ?? size)
      : null;
    const ends =
      end === 'end'
        ? { end: parts }
        : parts
          ? startOf(parts, { pipe, saved }, incoming)
          : { start: undefined, size: undefined };
    if (picked !== current.parts || pipe !== current.pipe)
      spool.change((now) => ({
        ...withLeg(now, leg.id, () => (picked === current.parts ? {} : ends)),
        pipe: { ...pipe, size: now.pipe.size ?? pipe.size },
      }));
  };
  return (
    <EndSheet
      title={`Leg ${number}, ${END_TITLE[end].toLowerCase()}`}
      current={current}
      pipeIsSet={size !== null}
      usual="flange"
      onDone={finish}
      also={
        leg[end] && {
          testID: 'clear-end',
          label: 'Remove all',
          onPress: (_, pipe) => finish([], pipe),
        }
      }
      onClose={onClose}
    />
  );
}
