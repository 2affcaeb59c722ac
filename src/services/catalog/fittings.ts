import { figureOf, sizesListed } from './dimensions';
import { FAMILY, type Family, type Pipe } from './families';
import { MATING, type Port } from './joints';
import { FITTING, FITTING_CODES, type FittingCode } from './kinds';
import type { Fitted, FittingPart, Part, TeePort } from './part';
import { SIZES, steelPipe } from './sizes';

const FROM_CENTER = ['center_to_end', 'center_to_socket_bottom'];
const WHOLE_LENGTH = ['face_to_weld_end', 'length', 'end_to_end', 'laying_length', 'pipe_end_gap'];

/** How many thread make-ups a threaded fitting's dimension takes in. */
const MAKEUPS: Record<string, number> = { center_to_end: 1, end_to_end: 2 };

const isLarger = (a: string, b: string) => SIZES.indexOf(a) > SIZES.indexOf(b);

export const portOf = ({ code, port }: FittingPart): TeePort =>
  port ?? (FITTING[code].flows ? 'branch' : 'run');

/** A part's sizes as the trade gives them: a tee's run and then its branch, or a reducer's larger end first. */
export function sizesOfPart(part: FittingPart, size: string): string[] {
  const { other = size } = part;
  if (other === size) return [size];
  const otherFirst =
    FITTING[part.code].shape === 'tee' ? portOf(part) === 'branch' : isLarger(other, size);
  return otherFirst ? [other, size] : [size, other];
}

function takeoutAt({ family, size }: Pipe, part: FittingPart, port: TeePort) {
  const figure = figureOf(
    `${family} ${part.code}`,
    sizesOfPart(part, size).join('x'),
    ...FROM_CENTER.map((dimension) => `${port}_${dimension}`),
    ...FROM_CENTER,
    ...WHOLE_LENGTH,
  );
  const makeup = FAMILY[family].joint === 'threaded' ? steelPipe(size).threadMakeup : 0;
  if (!figure || makeup === undefined) return null;
  return { ...figure, inches: figure.inches - makeup * (MAKEUPS[figure.dimension] ?? 0) };
}

/** A tee's other two ports, and how far the line turns into each. */
function waysOut(port: TeePort, angle: number, flows?: true): [TeePort, number][] {
  if (port === 'branch')
    return [
      [flows ? 'downstream' : 'run', angle],
      [flows ? 'upstream' : 'run', angle - 180],
    ];
  const opposite = { run: 'run', upstream: 'downstream', downstream: 'upstream' } as const;
  return [
    [opposite[port], 0],
    ['branch', port === 'upstream' ? 180 - angle : angle],
  ];
}

/** A listed fitting on this pipe, or null where the table has no figure for it. */
export function fitFromTable(pipe: Pipe, part: FittingPart): Fitted | null {
  const { family, size } = pipe;
  const { shape, angle = 0, flows, rating = part.rating ?? 150 } = FITTING[part.code];
  const figure = takeoutAt(pipe, part, portOf(part));
  if (!figure) return null;

  const depth = (
    figureOf(`${family} ${part.code}`, size, 'socket_depth') ??
    figureOf(`${family} SOCKET`, size, 'socket_depth', 'socket_depth_min')
  )?.inches;
  const isHalved = shape === 'coupling' || shape === 'union';
  const near = {
    size,
    joint: FAMILY[family].joint,
    takeout: figure.inches / (isHalved ? 2 : 1),
    turn: 0,
    depth,
  };
  const fitted = (point: Fitted['point'], ...others: Partial<Port>[]): Fitted => ({
    part,
    shape,
    near,
    point,
    others: others.map((port) => ({ ...near, ...port })),
    figure: { dimension: figure.dimension, typical: FAMILY[family].typical ?? figure.oneSource },
  });

  switch (shape) {
    case 'tee':
      return fitted(
        'center',
        ...waysOut(portOf(part), angle, flows).map(([port, turn]) => ({
          turn,
          size: (port === 'branch') === (portOf(part) === 'branch') ? size : (part.other ?? size),
          takeout: takeoutAt(pipe, part, port)?.inches ?? null,
        })),
      );
    case 'reducer':
      return fitted('far end', { size: part.other, takeout: 0 });
    case 'cap':
      return fitted('far end');
    case 'weld-neck':
    case 'stub-end':
      return fitted('face', { joint: 'face', rating, takeout: 0 });
    default:
      return fitted('center', { turn: angle });
  }
}

/** The takeout of a fitting of one size, in inches, or null where none is listed. */
export const tableTakeout = (pipe: Pipe, code: FittingCode) =>
  fitFromTable(pipe, { kind: 'fitting', code })?.near.takeout ?? null;

/** The sizes that a fitting is listed in, smallest first. A reducing one has two. */
export const listingsOf = (family: Family, code: FittingCode) =>
  sizesListed(`${family} ${code}`)
    .map((sizes) => sizes.split('x'))
    .sort(
      ([a = '', a2 = a], [b = '', b2 = b]) =>
        SIZES.indexOf(a) - SIZES.indexOf(b) || SIZES.indexOf(b2) - SIZES.indexOf(a2),
    );

export const fittingsOf = (family: Family) =>
  FITTING_CODES.filter((code) => sizesListed(`${family} ${code}`).length > 0);

export const sizesOf = (family: Family) =>
  SIZES.filter(
    (size) =>
      FAMILY[family].anySize ??
      fittingsOf(family).some((code) => sizesListed(`${family} ${code}`).includes(size)),
  );

/** A part as pipe meets it at each of its other ports. What the user measured is alike both ways, at any turn. */
export function outletsOf({
  part,
  shape,
  near,
  others,
}: Fitted): { part: Part; size: string | null; turn: number | null }[] {
  if (others.length === 0) return [{ part, size: near.size, turn: null }];
  return others.map(({ size, turn }, i) => {
    if (shape !== 'tee' || part.kind !== 'fitting') return { part, size, turn };
    const { angle = 0, flows } = FITTING[part.code];
    const port = waysOut(portOf(part), angle, flows)[i]?.[0];
    const other = size === near.size ? part.other : (near.size ?? undefined);
    return { part: { ...part, port, other }, size, turn: Math.abs(turn) };
  });
}

/** What joins two pipes in line. Those that are welded or clamped end to end need nothing. */
export const straightJoiner = (family: Family): Part | null =>
  MATING.includes(FAMILY[family].joint) ? null : { kind: 'fitting', code: 'COUPLING' };
