import { formatAngle, formatFine, formatLength, type Allowance, type Display } from '../calc';
import { FAMILY, type Joint, type Pipe } from './families';
import { describeTakeout, fittingName, tableTakeout, type FittingCode } from './fittings';
import type { MyFitting } from './myFittings';
import { sizeName } from './sizes';

export interface Gaps {
  rootGap: number;
  socketGap: number;
}

export type EndFitting =
  /** `size` is the pipe's, except on a reducer, which goes by its large end. */
  | ({ kind: 'table'; code: FittingCode } & Pipe)
  | { kind: 'cut-elbow'; code: FittingCode; size: string; angleDeg: number }
  | { kind: 'mine'; name: string; joint: Joint }
  | { kind: 'open' };

/** One end of a piece. It is a copy of the figures, so later choices leave it as it was. */
export interface End extends Allowance {
  fitting: EndFitting;
}

export const OPEN_END: End = { takeout: 0, gap: 0, fitting: { kind: 'open' } };

export const gapAt = (joint: Joint, { rootGap, socketGap }: Gaps) =>
  ({ 'butt-weld': rootGap, 'socket-weld': socketGap, other: 0 })[joint];

export function tableEnd({ family, size }: Pipe, code: FittingCode, gaps: Gaps): End | null {
  const takeout = tableTakeout({ family, size }, code);
  if (takeout === null) return null;
  return {
    takeout,
    gap: gapAt(FAMILY[family].joint, gaps),
    fitting: { kind: 'table', code, family, size },
  };
}

export const myEnd = ({ name, takeout, joint }: MyFitting, gaps: Gaps): End => ({
  takeout,
  gap: gapAt(joint, gaps),
  fitting: { kind: 'mine', name, joint },
});

export function jointOf(fitting: EndFitting): Joint {
  if (fitting.kind === 'table') return FAMILY[fitting.family].joint;
  if (fitting.kind === 'mine') return fitting.joint;
  return fitting.kind === 'cut-elbow' ? 'butt-weld' : 'other';
}

/** `1/8″ gap` or `no gap` at a weld, and nothing at a joint that never has one. */
export function gapName(joint: Joint, gap: number, display: Display): string | null {
  if (joint === 'other') return null;
  return gap > 0 ? `${formatFine(gap, display)} gap` : 'no gap';
}

/** A fitting's name where the pipe is already named: `LR 45`, `30° cut from LR 90`. */
export function shortName(fitting: EndFitting): string {
  switch (fitting.kind) {
    case 'table':
      return `${fittingName(fitting.code)}${FAMILY[fitting.family].typical ? ' (typical)' : ''}`;
    case 'cut-elbow':
      return `${formatAngle(fitting.angleDeg)} cut from ${fittingName(fitting.code)}`;
    case 'mine':
      return `My fitting: ${fitting.name}`;
    case 'open':
      return 'Open end';
  }
}

/** `2″ LR 90`, leaving out a size that is already `known`. */
const sizedName = (fitting: EndFitting, display: Display, known?: string) =>
  'size' in fitting && fitting.size !== known
    ? `${sizeName(fitting.size, display)} ${shortName(fitting)}`
    : shortName(fitting);

/** `2″ LR 90 · 1/8″ gap`. */
export const endName = ({ fitting, gap }: Omit<End, 'takeout'>, display: Display, known?: string) =>
  [sizedName(fitting, display, known), gapName(jointOf(fitting), gap, display)]
    .filter(Boolean)
    .join(' · ');

function endSource(fitting: EndFitting, display: Display): string {
  switch (fitting.kind) {
    case 'table':
      return describeTakeout(fitting, fitting.code, display);
    case 'cut-elbow':
      return `The 90’s center to end × tan(half the angle). ${FAMILY['butt-weld'].source}.`;
    case 'mine':
      return 'Your own measurement.';
    case 'open':
      return 'Measured to the end of the pipe, so nothing comes off.';
  }
}

/** An end's takeout, what that measures, and where the figure comes from. */
export const describeEnd = ({ fitting, takeout }: End, display: Display) =>
  `${sizedName(fitting, display)}: takeout ${formatLength(takeout, display)}. ${endSource(fitting, display)}`;

/** The point on an end that travel is measured to. */
export function measuredTo(fitting: EndFitting | null): string {
  if (fitting?.kind === 'open') return 'end';
  if (fitting?.kind !== 'table') return 'center';
  return fitting.code === 'REDUCER'
    ? 'reducer’s far end'
    : fitting.code.startsWith('WN')
      ? 'face'
      : 'center';
}
