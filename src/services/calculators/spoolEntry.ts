import {
  addLeg,
  endOfLine,
  isInLine,
  nextLegId,
  stepOf,
  withLeg,
  withStep,
  type Spool,
  type Way,
} from '../spool';
import type { AppState } from '../store';
import { openStep, type StepField } from './spool';

/** Offset has been tapped and its leg has yet to start, or the leg of this id is taking its steps. */
export type Offsetting = 'armed' | number | null;

/** The open step, and whether a key has been pressed in it. */
type Cursor = Pick<StepField, 'leg' | 'step'> & { typed?: boolean };

export function cursorOf(state: AppState): Cursor | undefined {
  const open = openStep(state);
  return open && { leg: open.leg, step: open.step, typed: Boolean(state.entry?.draft) };
}

/** Whether a direction would turn the open step. It does while that has no length, and on a leg in mid-line that was only just opened. */
export function wouldTurn(spool: Spool, open: Cursor | undefined, offsetting: Offsetting) {
  const leg = spool.legs.find(({ id }) => id === open?.leg);
  const step = leg?.steps[open?.step ?? 0];
  return step &&
    ((!step.inches && !leg.tight) ||
      (offsetting === null && !open?.typed && endOfLine(spool, leg.id) !== leg))
    ? step.way
    : undefined;
}

/** What a tap on a direction does: the spool after it, and the step to type. `last` is the leg typed last. */
export function goWay(
  spool: Spool,
  way: Way,
  open: Cursor | undefined,
  offsetting: Offsetting,
  last?: number,
): Cursor & { spool: Spool } {
  const leg = spool.legs.find(({ id }) => id === open?.leg) ?? endOfLine(spool, last);
  const cursor = open ?? { leg: leg?.id ?? 0, step: 0 };
  const inLine = leg?.steps.findIndex((step) => isInLine(step.way, way)) ?? -1;

  if (leg && wouldTurn(spool, cursor, offsetting)) {
    const step = inLine < 0 ? cursor.step : inLine;
    return { leg: leg.id, step, spool: withStep(spool, leg.id, step, { way }) };
  }
  if (leg && offsetting === leg.id && inLine < 0)
    return {
      leg: leg.id,
      step: leg.steps.length,
      spool: withLeg(spool, leg.id, ({ steps }) => ({ steps: [...steps, stepOf(way)] })),
    };
  return { leg: nextLegId(spool), step: 0, spool: addLeg(spool, way, leg) };
}
