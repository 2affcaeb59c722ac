import { formatAngle, formatFine, formatLength, type Display } from '../calc';
import type { End, Placed } from './ends';
import { FAMILY, pipeName, type Family } from './families';
import { portOf, sizesOfPart } from './fittings';
import { ownJointOf, type Joint } from './joints';
import { FITTING, fittingName, VALVE } from './kinds';
import { isolated } from './names';
import type { Fitted, Part } from './part';
import { sizeName, steelPipe } from './sizes';
import { ratingOf } from './stack';

export const PORT_NAME = { run: 'run', branch: 'branch', upstream: 'inlet', downstream: 'outlet' };

export const GAP_NAME = {
  'butt-weld': 'Root gap',
  'socket-weld': 'Socket gap',
  grooved: 'Coupling gap',
  other: 'Gap',
};

/** `4×3`, or `DN100×80`. */
export const sizesName = (sizes: string[], { lengths }: Display) =>
  lengths === 'mm' ? `DN${sizes.map((size) => steelPipe(size).dn).join('×')}` : sizes.join('×');

function bareName(part: Part, family: Family, size: string | null, display: Display): string {
  switch (part.kind) {
    case 'fitting': {
      const { rating } = FITTING[part.code];
      const sizes = size ? sizesOfPart(part, size) : [];
      const name = fittingName(part.code, family);
      const sized = sizes.length > 1 ? `${sizesName(sizes, display)} ${name.toLowerCase()}` : name;
      return !rating && ratingOf(part) ? `${sized} ${ratingOf(part)}` : sized;
    }
    case 'valve':
      return `${VALVE[part.valve].name} valve ${part.rating}`;
    case 'cut-elbow':
      return `${formatAngle(part.angleDeg)} cut from ${FITTING[part.code].name}`;
    case 'gasket':
      return 'Gasket';
    case 'length':
      return 'Typed length';
    case 'mine':
      return isolated(part.name);
    case 'fixed':
      return part.name;
  }
}

const portName = (part: Part) =>
  part.kind === 'fitting' && FITTING[part.code].shape === 'tee' && PORT_NAME[portOf(part)];

/** A part on pipe of this size: `LR 45`, `4×3 wye, branch`, `Gate valve 150`. */
export function partName(part: Part, family: Family, size: string | null, display: Display) {
  const name = bareName(part, family, size, display);
  if (part.kind === 'mine') return `My fitting: ${name}`;
  return portName(part) ? `${name}, ${portName(part)}` : name;
}

/** A placed part, with its size where that is not the `known` one. */
export function placedName(
  { part, shape, near, figure }: Fitted,
  family: Family,
  display: Display,
  known?: string | null,
) {
  const name = partName(part, family, near.size, display);
  const size =
    figure && near.size && near.size !== known && !name.includes('×')
      ? `${sizeName(near.size, display)} `
      : '';
  if (shape === 'slip-on') return `${name}, ${formatFine(near.takeout, display)} setback`;
  return `${size}${name}${figure?.typical ? ' (typical)' : ''}`;
}

/** A part as it is ordered, whichever way round it goes. */
export function nameOnTheShelf(placed: Placed, family: Family, display: Display) {
  const { part, near, shape } = placed;
  if (part.kind === 'length') return `Part ${formatLength(near.takeout, display)} long`;
  const name = (shape === 'tee' ? bareName : partName)(part, family, near.size, display);
  const size = near.size && !name.includes('×') ? `${sizeName(near.size, display)} ` : '';
  return size + name;
}

export const gapInWords = (gap: number, display: Display, between = ' ') =>
  `${gap ? formatFine(gap, display) : 'no'}${between}gap`;

/** `1/8″ gap` or `no gap` at a weld or a coupling, and nothing at a joint that never has one. */
export function gapName(joint: Joint, gap: number, display: Display): string | null {
  return gap === 0 && ownJointOf(joint) === 'other' ? null : gapInWords(gap, display);
}

/** An end's parts: `2″ LR 90`, `WN 150 + 1/8″ gasket + Gate valve 150`. */
export function partsName(
  { parts, family, fault }: End,
  display: Display,
  known?: string | null,
): string {
  const nameOf = (placed: Placed, i: number) =>
    placed.part.kind === 'gasket' || placed.part.kind === 'length'
      ? `${formatFine(placed.length, display)} ${placed.part.kind}`
      : placedName(placed, family, display, parts[i - 1]?.near.size ?? known);
  const names = [
    ...parts.map(nameOf),
    ...(fault ? [partName(fault.part, family, null, display)] : []),
  ];
  return names.join(' + ') || 'Open end';
}

/** The same with the gap at the pipe: `2″ LR 90 · 1/8″ gap`. */
export const endName = (end: End, display: Display, known?: string | null) =>
  [partsName(end, display, known), gapName(end.parts[0]?.joint ?? 'other', end.gap, display)]
    .filter(Boolean)
    .join(' · ');

/** Why an end has no takeout. */
export function faultOf({ fault, family }: End, display: Display): string | undefined {
  if (!fault) return undefined;
  const { part, size, lack } = fault;
  const name = partName(part, family, size, display);
  const bare = bareName(part, family, size, display);
  return {
    size: 'Pick a pipe size',
    'other-size': 'Pick the reducer’s other size',
    setback: 'Enter the slip-on’s setback from its face',
    length: 'Enter the part’s length',
    unlisted: `No ${portName(part) ? `${bare} (${portName(part)})` : bare} is listed for ${size ? pipeName({ family, size }, display) : FAMILY[family].name}`,
    deleted: `${bare} is no longer in My fittings`,
    joint: `${name} does not join what comes before it`,
    pipe: `${name} was for another pipe`,
  }[lack];
}

const MEANING: Record<string, string> = {
  face_to_weld_end: 'Face to weld end, raised face included',
  length: 'Its whole length. A cap heavier than XS is longer',
  face_to_face: 'Face to face, in steel',
  end_to_end: 'End to end',
};

/** What a part's figure measures, and where it comes from. */
export function figureSource({ part, shape, near, figure }: Fitted, family: Family): string {
  if (!figure) return 'Your own figure.';
  const toCenter = figure.dimension.endsWith('bottom')
    ? 'Center to socket bottom'
    : `Center to end${near.joint === 'threaded' ? ' less thread make-up' : ''}`;
  const special: Partial<Record<Fitted['shape'] | Part['kind'], string>> = {
    'cut-elbow': 'The 90’s center to end × tan(half the angle)',
    coupling: 'Center to the end of the pipe',
    union: 'Center to the end of the pipe',
    'stub-end': 'Face to weld end',
  };
  const valves = shape === 'butterfly' ? 'API 609 dimensions' : 'ASME B16.10 dimensions';
  const source = 'code' in part ? (FITTING[part.code].source ?? FAMILY[family].source) : valves;
  const meaning = special[part.kind] ?? special[shape] ?? MEANING[figure.dimension] ?? toCenter;
  return `${meaning}. ${shape === 'union' ? 'Published dimensions' : source}${figure.typical ? ', typical' : ''}.`;
}

/** An end's takeout, and where its figures come from. */
export function describeEnd(end: End, display: Display): string {
  const sources = end.parts
    .filter(({ shape }) => shape !== 'gasket')
    .map((part) => figureSource(part, end.family));
  return (
    faultOf(end, display) ??
    `${partsName(end, display)}: takeout ${formatLength(end.takeout, display)}. ${[...new Set(sources)].join(' ')}`.trim()
  );
}
