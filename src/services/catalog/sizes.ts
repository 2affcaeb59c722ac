import { answerOf, parseNumber, type Display } from '../calc';
import pipes from './data/pipes.json';

export const SCHEDULES = [
  '10',
  '10S',
  'STD',
  '40',
  '40S',
  'XS',
  '80',
  '80S',
  '160',
  'XXS',
] as const;
export type Schedule = (typeof SCHEDULES)[number];

/** One nominal size of steel pipe, in inches: ASME B36.10 dimensions and NPT make-up. */
interface SteelPipe {
  size: string;
  dn: number;
  od: number;
  walls: Partial<Record<Schedule, number>>;
  threadMakeup?: number;
}

export const STEEL_PIPES: SteelPipe[] = pipes;

/** Nominal sizes, smallest first. A size is a name such as `1-1/2`, not a length. */
export const SIZES = STEEL_PIPES.map((pipe) => pipe.size);

export function steelPipe(size: string): SteelPipe {
  const found = STEEL_PIPES.find((pipe) => pipe.size === size);
  if (!found) throw new Error(`Unknown nominal size: ${size}`);
  return found;
}

export const sizeName = (size: string, { lengths }: Display) =>
  lengths === 'mm' ? `DN${steelPipe(size).dn}` : `${size}″`;

export const scheduleName = (schedule: string) =>
  /\d/.test(schedule) ? `Sch ${schedule}` : schedule.length === 1 ? `Type ${schedule}` : schedule;

/** `factor` times the number in a size's name, as the trade's rules of thumb use it. */
export const timesSize = (factor: number, size: string) =>
  factor * (answerOf(parseNumber(size)) ?? NaN);

/**
 * Pounds a foot of plain-end carbon steel, 10.69 (OD − t) t as in ASME B36.10, and the same full of
 * water at 62.4 lb/ft³. 6″ STD weighs 19.0, and 31.5 full.
 */
export function weightOf(od: number, wall: number) {
  const empty = 10.69 * (od - wall) * wall;
  return { empty, full: empty + (62.4 * Math.PI * (od / 2 - wall) ** 2) / 144 };
}
