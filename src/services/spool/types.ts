import type { Vector } from '../calc';
import type { Part } from '../catalog';
import type { PipeChoice } from '../records';

export const MAX_SPOOLS = 200;
export const MAX_LEGS = 60;
/** How many unlike parts one spool can have. It is what bounds a spool's size in storage. */
export const MAX_KINDS = 40;

/** As east, north and up. */
export const WAY = {
  north: [0, 1, 0],
  south: [0, -1, 0],
  east: [1, 0, 0],
  west: [-1, 0, 0],
  up: [0, 0, 1],
  down: [0, 0, -1],
} satisfies Record<string, Vector>;

export type Way = keyof typeof WAY;
export const WAYS = Object.keys(WAY) as Way[];

export interface Step {
  way: Way;
  inches: number | null;
  feet: boolean;
}

export const LEG_ENDS = ['start', 'end'] as const;
export type LegEnd = (typeof LEG_ENDS)[number];

/** A tee or a wye: the leg that it is on, which end, and its place among the parts picked there. */
export interface TeePlace {
  leg: number;
  end: LegEnd;
  index: number;
}

/** A length from center to center. It follows the leg before it in the list, unless it starts a branch. */
export interface Leg {
  id: number;
  /** An offset has two or three. */
  steps: Step[];
  /** The stock angle that supplies an offset's run, along the leg before it. */
  angleDeg?: number;
  branchOf?: TeePlace;
  /** The parts picked for each end, from the pipe outward. What else a joint needs is worked out. */
  start?: Part[];
  end?: Part[];
  /** Its pipe's size, where a reducer at its start sets that. */
  size?: string;
  /** Fitting to fitting: its length is the least that its ends make. */
  tight?: boolean;
  /** Left on for fitting in the field. */
  allowance?: number;
}

export interface Spool {
  /** Tells its pieces in a cut list from another spool's. */
  stamp: string;
  name: string;
  pipe: PipeChoice;
  /** Which corner the iso is seen from, 0 to 3. */
  corner: number;
  legs: Leg[];
}

/** Each unlike part of a spool once, by a key that is the same for like ones. */
export const kindsOf = ({ legs }: Spool) =>
  new Map(
    legs
      .flatMap(({ start = [], end = [] }) => [...start, ...end])
      .map((part) => [keyOfPart(part), part]),
  );

export const keyOfPart = (part: Part) => JSON.stringify(part, Object.keys(part).sort());
