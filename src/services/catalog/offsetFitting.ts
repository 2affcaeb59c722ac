import { formatAngle, type Display } from '../calc';
import { fitEnd, type End } from './ends';
import { FAMILY, pipeName, type Pipe, type PipePick } from './families';
import { outletsOf, tableTakeout } from './fittings';
import { gapAt, type Gaps } from './joints';
import { FITTING, FITTING_CODES } from './kinds';
import { slotOf, standInFor, type MyFitting } from './myFittings';
import type { Part, Setting } from './part';
import { groupOf, otherSizes, partsOf, teePorts } from './stack';
import { endName, gapName } from './wording';

/** The patterns that a 90 comes in, each family's usual one first. */
export const NINETIES = [
  'LR90',
  'SR90',
  '3D90',
  'LR90-older',
  '90',
  '90-long-sweep',
  '90-long-radius',
] as const;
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

/** The factory elbow at an angle, or in butt-weld one cut from a 90. Null where there is neither. */
export function catalogElbow(pipe: PipeSetup, angleDeg: number): Part | null {
  const ninety = ninetyOf(pipe)?.code;
  if (!ninety) return null;
  const listed = FITTING_CODES.filter(
    (code) =>
      FITTING[code].shape === 'elbow' &&
      FITTING[code].angle === angleDeg &&
      tableTakeout(pipe, code) !== null,
  );
  const code =
    listed.find((each) => each === ninety || each === FITTING[ninety].fortyFive) ?? listed[0];
  if (code) return { kind: 'fitting', code };
  return FAMILY[pipe.family].joint === 'butt-weld'
    ? { kind: 'cut-elbow', code: ninety, angleDeg }
    : null;
}

/** What turns this pipe through an angle: the user's own fitting where one stands in, else the catalog's. */
export function elbowFor(pipe: PipeSetup, angleDeg: number, saved: MyFitting[]): Part | null {
  const mine = standInFor(saved, slotOf(pipe, angleDeg));
  return mine ? { kind: 'mine', id: mine.id, name: mine.name } : catalogElbow(pipe, angleDeg);
}

const turns = ({ parts: [part] }: End, angleDeg: number) =>
  part !== undefined && outletsOf(part).some(({ turn }) => turn === angleDeg);

/** An offset's end: the part that was `picked`, for as long as that turns this angle on this pipe, or else the elbow. */
export function offsetEnd(
  pipe: PipeSetup,
  angleDeg: number,
  saved: MyFitting[],
  picked?: Part | null,
): End | null {
  const own = picked && fitEnd([picked], { pipe, saved });
  if (own && turns(own, angleDeg)) return own;
  const elbow = elbowFor(pipe, angleDeg, saved);
  return elbow && fitEnd([elbow], { pipe, saved });
}

/** Every catalog part that turns a pipe through an angle, by each port and in each size that does. */
export const partsTurning = (setting: Setting, angleDeg: number) =>
  partsOf(setting.pipe.family)
    .flatMap((part): Part[] =>
      part.kind === 'fitting' && groupOf(part) === 'tee'
        ? teePorts([], part, setting)
            .map((port) => ({ ...part, port }))
            .flatMap((tee) => [
              tee,
              ...otherSizes([], tee, setting).flatMap((other) =>
                other === setting.pipe.size ? [] : { ...tee, other },
              ),
            ])
        : [part],
    )
    .filter((part) => turns(fitEnd([part], setting), angleDeg));

export const hasCutElbow = (ends: (End | null)[]) =>
  ends.some((end) => end?.parts[0]?.part.kind === 'cut-elbow');

export const noFittingAt = (pipe: Pipe, angleDeg: number, display: Display) =>
  `No ${formatAngle(angleDeg)} fitting is listed for ${pipeName(pipe, display)}.`;

/** An offset's fitting and gap, as they read beside the pipe: `LR 45 · 1/8″ gap`. */
export function fitUpName(pipe: PipeSetup, end: End | null, display: Display): string {
  const { joint } = FAMILY[pipe.family];
  return end
    ? endName(end, display, pipe.size)
    : (gapName(joint, gapAt(joint, pipe), display) ?? '');
}

/** A pipe that is being picked, once it has a size. */
export const sized = <Picked extends PipePick>(pick: Picked) =>
  pick.size === null ? null : { ...pick, size: pick.size };
