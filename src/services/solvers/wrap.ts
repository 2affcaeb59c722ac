import {
  formatShort,
  incomplete,
  invalid,
  ok,
  stationAngles,
  type Display,
  type Result,
} from '../calc';
import { diameterOf, FAMILY, type Pipe } from '../catalog';

/**
 * A shaped cut, laid out round the outside of a pipe. Station 0 is the kept piece's shortest point
 * and lies on the wrap line. Every ordinate runs from that line toward the scrap end.
 */
export interface Wrap {
  title: string;
  detail: string;
  od: number;
  /** Where station 0 ends up in the finished joint. */
  zeroAt: string;
  howToCut: string;
  /** At an angle round from station 0. */
  ordinate(angle: number): number;
}

export interface Mark {
  station: number;
  around: number;
  ordinate: number;
}

const FINE = stationAngles(720);

export const girthOf = ({ od }: Wrap) => Math.PI * od;

/** The curve's longest ordinate, which may fall between two stations. */
export const depthOf = ({ ordinate }: Pick<Wrap, 'ordinate'>) => Math.max(...FINE.map(ordinate));

export const marksOf = (wrap: Wrap, stations: number): Mark[] =>
  stationAngles(stations).map((angle, station) => ({
    station,
    ordinate: wrap.ordinate(angle),
    around: (girthOf(wrap) * station) / stations,
  }));

/** The whole cut unwrapped, as [around, ordinate] points that end back at station 0. */
export const curveOf = (wrap: Wrap, points: number): [number, number][] => [
  ...marksOf(wrap, points).map(({ around, ordinate }): [number, number] => [around, ordinate]),
  [girthOf(wrap), 0],
];

export const markInWords = ({ station, around, ordinate }: Mark, display: Display) =>
  `Station ${station}: around ${formatShort(around, display)}, ordinate ${formatShort(ordinate, display)}`;

export const wrapSummary = (wrap: Wrap, display: Display) =>
  `${wrap.detail}. The wrap is ${formatShort(girthOf(wrap), display)} around. Station 0 goes ${wrap.zeroAt}.`;

export const wrapSteps = ({ howToCut }: Wrap) => [
  'Mark a wrap line square around the pipe, where the short point of the cut is to be.',
  'Mark the stations along it, starting from 0 at the short point.',
  'Measure each ordinate from the wrap line toward the scrap end.',
  howToCut,
];

export function outsideDiameter(pipe: Pipe | null): Result<number> {
  if (!pipe) return incomplete;
  const od = diameterOf(pipe);
  return od
    ? ok(od)
    : invalid(`No diameter is listed for ${FAMILY[pipe.family].name} in this size`);
}
