import {
  formatFine,
  formatShort,
  incomplete,
  invalid,
  ok,
  stationAngles,
  type Display,
  type Result,
} from '../calc';
import { diameterOf, FAMILY, sizeName, type Pipe } from '../catalog';
import type { PipeChoice } from '../records';

/**
 * A shaped cut, laid out on the outside of a pipe. Station 0 lies on the wrap line, and every
 * ordinate runs from that line toward the scrap.
 */
export interface Wrap {
  title: string;
  /** What is needed to lay it out, besides the marks. */
  facts: string[];
  steps: string[];
  od: number;
  /** At an angle round from station 0. */
  ordinate(angle: number): number;
  /** For a hole, which does not go all the way round: how far it is from the pipe's center line there. */
  around?(angle: number): number;
}

export interface Mark {
  station: number;
  around: number;
  ordinate: number;
}

const FINE = stationAngles(720);

export const girthOf = ({ od }: Pick<Wrap, 'od'>) => Math.PI * od;

/** The curve's longest ordinate, which may fall between two stations. */
export const depthOf = ({ ordinate }: Pick<Wrap, 'ordinate'>) => Math.max(...FINE.map(ordinate));

export const marksOf = ({ od, around, ordinate }: Wrap, stations: number): Mark[] =>
  stationAngles(stations).map((angle, station) => ({
    station,
    ordinate: ordinate(angle),
    around: around?.(angle) ?? (angle * od) / 2,
  }));

/** The marks to list. A hole's two sides are alike. */
export const listedMarks = (wrap: Wrap, stations: number) =>
  marksOf(wrap, stations).slice(0, wrap.around ? stations / 2 + 1 : stations);

/** The whole cut unwrapped, as [around, ordinate] points that end back at station 0. */
export const curveOf = (wrap: Wrap, points: number): [number, number][] => [
  ...marksOf(wrap, points).map(({ around, ordinate }): [number, number] => [around, ordinate]),
  [wrap.around ? 0 : girthOf(wrap), 0],
];

export const markInWords = ({ station, around, ordinate }: Mark, display: Display) =>
  `Station ${station}: around ${formatShort(around, display)}, ordinate ${formatShort(ordinate, display)}`;

/** What is said of every shaped end. `zeroAt` is where station 0 ends up in the finished joint. */
export const shapedEnd = (
  od: number,
  facts: string[],
  zeroAt: string,
  howToCut: string,
  display: Display,
) => ({
  od,
  facts: [
    ...facts,
    `The wrap is ${formatShort(girthOf({ od }), display)} around. Station 0 goes ${zeroAt}.`,
  ],
  steps: [
    'Mark a wrap line square around the pipe, where the short point of the cut is to be.',
    'Mark the stations along it, starting from 0 at the short point.',
    'Measure each ordinate from the wrap line toward the scrap end.',
    howToCut,
  ],
});

export function outsideDiameter(pipe: Pipe | null): Result<number> {
  if (!pipe) return incomplete;
  const od = diameterOf(pipe);
  return od
    ? ok(od)
    : invalid(`No diameter is listed for ${FAMILY[pipe.family].name} in this size`);
}

/** A size by its name, or tube by its diameter. */
export const sizeOrDiameter = (size: string | null | undefined, od: number, display: Display) =>
  size ? sizeName(size, display) : `${formatFine(od, display)} OD`;

/** Only butt-weld pipe has a root gap to pick. */
export const hasRootGap = ({ family }: PipeChoice) => FAMILY[family].joint === 'butt-weld';

export const rootGapOf = (pipe: PipeChoice) => (hasRootGap(pipe) ? pipe.rootGap : 0);
