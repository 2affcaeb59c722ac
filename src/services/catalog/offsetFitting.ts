import { elbowTakeout, formatAngle, type Display } from '../calc';
import { gapAt, gapName, jointOf, myEnd, shortName, tableEnd, type End, type Gaps } from './ends';
import { FAMILY, pipeName, type Pipe } from './families';
import { tableTakeout, type FittingCode } from './fittings';
import { slotOf, standInFor, type MyFitting } from './myFittings';

/** The patterns that a 90 comes in, each family's usual one first. */
export const NINETIES = ['LR90', 'SR90', 'LR90-older', '90', '90-long-sweep'] as const;
type Ninety = (typeof NINETIES)[number];

/** The pipe in the user's hand, and how they fit it up. */
export interface PipeSetup extends Pipe, Gaps {
  ninety: Ninety;
}

export const ninetiesOf = (pipe: Pipe) =>
  NINETIES.filter((code) => tableTakeout(pipe, code) !== null);

/** The 90 that the user picked where this pipe has it, and otherwise its usual one. */
export function ninetyOf(pipe: PipeSetup): { code: Ninety; takeout: number } | null {
  for (const code of [pipe.ninety, ...NINETIES]) {
    const takeout = tableTakeout(pipe, code);
    if (takeout !== null) return { code, takeout };
  }
  return null;
}

function factoryCode(pipe: Pipe, ninety: Ninety, angleDeg: number): FittingCode | null {
  if (angleDeg === 90) return ninety;
  if (angleDeg === 22.5) return '22.5';
  if (angleDeg !== 45) return null;
  if (pipe.family !== 'butt-weld') return '45';
  return ninety === 'LR90-older' ? 'LR45-older' : 'LR45';
}

/** The factory fitting at an angle, or in butt-weld an elbow cut from a 90. Null where there is neither. */
export function catalogElbow(pipe: PipeSetup, angleDeg: number): End | null {
  const ninety = ninetyOf(pipe);
  if (!ninety) return null;
  const code = factoryCode(pipe, ninety.code, angleDeg);
  const factory = code && tableEnd(pipe, code, pipe);
  if (factory || pipe.family !== 'butt-weld') return factory;
  return {
    takeout: elbowTakeout(ninety.takeout, angleDeg),
    gap: pipe.rootGap,
    fitting: { kind: 'cut-elbow', code: ninety.code, size: pipe.size, angleDeg },
  };
}

/** The fitting at each end of an offset: the user's own where one stands in, else the catalog's. */
export function offsetEnd(pipe: PipeSetup, angleDeg: number, saved: MyFitting[]): End | null {
  const mine = standInFor(saved, slotOf(pipe, angleDeg));
  return mine ? myEnd(mine, pipe) : catalogElbow(pipe, angleDeg);
}

export const noFittingAt = (pipe: Pipe, angleDeg: number, display: Display) =>
  `No ${formatAngle(angleDeg)} fitting is listed for ${pipeName(pipe, display)}.`;

/** An offset's fitting and gap, as they read beside the pipe: `LR 45 · 1/8″ gap`. */
export function fitUpName(pipe: PipeSetup, end: End | null, display: Display): string {
  const joint = end ? jointOf(end.fitting) : FAMILY[pipe.family].joint;
  return [end && shortName(end.fitting), gapName(joint, gapAt(joint, pipe), display)]
    .filter(Boolean)
    .join(' · ');
}
