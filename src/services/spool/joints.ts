import { formatAngle, invalid, ok, type Result } from '../calc';
import {
  canJoin,
  fitEnd,
  matingFlange,
  outletsOf,
  straightJoiner,
  type End,
  type Part,
  type Placed,
  type Setting,
} from '../catalog';
import type { Leg, LegEnd } from './types';

/** How far, in degrees, two legs may be off a fitting's angle. */
export const SLACK = 0.5;

/** What it takes to join a leg to what comes before it, besides the parts that were picked. */
export interface Joining {
  /** Added to the outside of the earlier leg's end, and of this leg's start. */
  before: Part[];
  after: Part[];
  size: string;
  /** The end whose last part is only the other's, seen from its far side. */
  echo?: LegEnd;
  /** Which other port of a picked fitting the line goes on by. */
  port?: number;
  /** Two weld ends meet with no fitting between them. */
  butted?: boolean;
}

interface Corner {
  turn: number;
  /** The elbow for this turn on a size of pipe, or why there is none. */
  elbow(size: string): Result<Part>;
  on(size: string): Setting;
  /** The ports of the earlier end's last part that other legs have. */
  taken?: (number | undefined)[];
}

const centerOf = ({ parts }: End) => (parts.at(-1)?.point === 'center' ? parts.at(-1) : undefined);

function outletFor(part: Placed, { turn, taken = [] }: Corner) {
  const free = outletsOf(part)
    .map((outlet, port) => ({ ...outlet, port }))
    .filter(({ port }) => !taken.includes(port));
  const outlet = free.find((each) => Math.abs((each.turn ?? turn) - turn) <= SLACK);
  const turns = [...new Set(free.map((each) => formatAngle(each.turn ?? turn)))].join(' or ');
  if (outlet) return ok(outlet);
  return invalid(
    turns
      ? `The legs turn ${formatAngle(turn)}, and their fitting ${turns}`
      : 'Its tee has no outlet left',
    part.shape !== 'tee'
      ? undefined
      : free.length === 1
        ? 'Turn this leg to the tee’s free outlet'
        : 'Pick the port that the pipe goes into',
  );
}

/** Flange to flange. An end that has no flange yet gets the mate of the other's. */
function bolted(earlier: End, own: End, size: string, turn: number): Result<Joining> {
  if (turn > SLACK)
    return invalid(
      'A line cannot turn at a flange',
      'Go straight on first, fitting to fitting if need be',
    );
  const gasket: Part[] = [earlier, own].some(({ parts }) => parts.at(-1)?.shape === 'gasket')
    ? []
    : [{ kind: 'gasket' }];
  if (earlier.open?.joint !== 'face')
    return ok({ size, before: [...matingFlange(own), ...gasket], after: [] });
  if (own.open?.joint !== 'face')
    return ok({ size, before: [], after: [...matingFlange(earlier), ...gasket] });
  if ([earlier, own].every(({ parts }) => parts.at(-1)?.shape === 'gasket'))
    return invalid('That joint has two gaskets');
  return canJoin(earlier.open, own.open)
    ? ok({ size, before: [], after: gasket })
    : invalid('Its flange is of another class than the one before it');
}

/** Joins a leg to the parts that end the one before it. */
export function join(earlier: End, leg: Leg, corner: Corner): Result<Joining> {
  const [center, { turn }] = [centerOf(earlier), corner];
  const outlet = center && outletFor(center, corner);
  if (outlet && outlet.status !== 'ok') return outlet;
  const incoming = outlet?.value.size ?? earlier.open?.size;
  if (!incoming) return invalid('Nothing can follow a cap');

  const size = leg.size ?? incoming;
  const own = fitEnd(leg.start ?? [], corner.on(size));
  const ownCenter = centerOf(own);
  const inlet = ownCenter && outletFor(ownCenter, { ...corner, taken: [] });
  const nothing = { size, before: [], after: [] };
  if (own.fault) return invalid('Pick its From parts again');
  if (inlet && inlet.status !== 'ok') return inlet;
  if (outlet && (inlet ?? own.open?.joint === 'face'))
    return invalid('The leg before it already ends in a fitting');
  if ((inlet?.value.size ?? own.open?.size) !== incoming)
    return invalid('Its From parts do not match the leg before it');

  if (outlet)
    return ok({ ...nothing, after: [outlet.value.part], echo: 'start', port: outlet.value.port });
  if (inlet)
    return ok({ ...nothing, before: [inlet.value.part], echo: 'end', port: inlet.value.port });
  if ([earlier, own].some(({ open }) => open?.joint === 'face'))
    return bolted(earlier, own, size, turn);
  const part = turn > SLACK ? corner.elbow(incoming) : ok(straightJoiner(earlier.family));
  if (part.status !== 'ok') return part;
  return ok(
    part.value
      ? { size, before: [part.value], after: [part.value], echo: 'start' }
      : { ...nothing, butted: true },
  );
}
