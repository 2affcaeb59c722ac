import {
  roundUpAsShown,
  formatLength,
  leastTravel,
  writeFigures,
  type Allowance,
  type Cut,
  type Display,
} from '../calc';
import {
  fitEnd,
  GAP_NAME,
  ownJointOf,
  partsName,
  placedName,
  sound,
  type End,
  type Part,
  type Setting,
} from '../catalog';
import type { CalculatorPatch, CalculatorStates } from '../records';

type CutState = CalculatorStates['cut'];

export const SIDES = ['A', 'B'] as const;
export type Side = (typeof SIDES)[number];

/** The parts at one end of Cut, or null where its takeout is typed. */
export function endAt(state: CutState, side: Side, setting: Setting): End | null {
  const parts = state[`end${side}`];
  return parts && fitEnd(parts, setting);
}

/** A typed takeout has no fitting behind it, and so no gap. */
export function allowanceAt(state: CutState, side: Side, end: End | null): Allowance | null {
  const takeout = state.inputs[`takeout${side}`];
  return end || takeout === null ? sound(end) : { takeout, gap: 0 };
}

export const fillEnd = (side: Side, parts: Part[]): CalculatorPatch<'cut'> => ({
  inputs: { [`takeout${side}`]: null },
  [`end${side}`]: parts,
});

/** An end whose takeout was nudged or added to. It keeps its gap, and holds only for the pipe that it is on. */
export function adjustedEnd(end: End, inches: number, display: Display): Part[] {
  const { gap, depth, shortest, family, parts } = end;
  const size = parts[0]?.near.size;
  const on = size ? { family, size } : undefined;
  const name = `Adjusted ${partsName(end, display).replace(/^Adjusted /, '')}`;
  return [{ kind: 'fixed', name, inches, gap, depth, shortest, on, point: parts.at(-1)?.point }];
}

/** The least that two ends make, `share` being how much of a travel that is. It is rounded up, so that it fits. */
export const leastInWords = (
  what: string,
  a: Allowance,
  b: Allowance,
  display: Display,
  share = 1,
) =>
  `Least ${what} with these fittings: ${formatLength(roundUpAsShown(leastTravel(a, b) * share, display), display)}`;

/** A cut set out as a column, one named part or gap to a line. */
export function cutColumn(cut: Cut, ends: (End | null)[], display: Display) {
  const terms = cut.ends.flatMap(({ takeout }, i) => {
    const end = ends[i];
    if (!end) return { name: `Takeout ${SIDES[i]}, as typed`, inches: takeout };
    return end.parts.flatMap((part) => [
      ...(part.gap > 0
        ? [{ name: GAP_NAME[ownJointOf(part.joint)], inches: part.gap, fine: true }]
        : []),
      {
        name: placedName(part, end.family, display),
        inches: part.length,
        fine: part.shape === 'gasket',
      },
    ]);
  });
  const lines = [{ name: 'Travel', inches: cut.travel }, ...terms];
  const { figures, sign, answer } = writeFigures(lines, display);
  return [
    ...lines.map(({ name }, i) => ({ name, figure: `${i > 0 ? '− ' : ''}${figures[i]}` })),
    { name: 'Cut length', figure: `${sign} ${answer}` },
  ];
}
