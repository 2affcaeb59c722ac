import type { Pipe, PipePick } from './families';
import type { Gaps, Port, Rating } from './joints';
import type { FittingCode, Shape, ValveCode } from './kinds';
import type { MyFitting } from './myFittings';

/** Which port of a tee or wye is toward the pipe. */
export const TEE_PORTS = ['run', 'branch', 'upstream', 'downstream'] as const;
export type TeePort = (typeof TEE_PORTS)[number];

export interface FittingPart {
  kind: 'fitting';
  code: FittingCode;
  port?: TeePort;
  /** On a part of two sizes, the one that is not toward the pipe. */
  other?: string;
  rating?: Rating;
}

/** A figure that no longer comes from a table, with the gap, socket and point that it had. */
interface FixedPart {
  kind: 'fixed';
  name: string;
  inches: number;
  gap: number;
  depth?: number;
  shortest?: number;
  point?: Fitted['point'];
  /** The one pipe that it holds for, where that is known. */
  on?: Pipe;
}

export const POINTS = ['center', 'face', 'far end'] as const;

/** What the user picked. Its figures are looked up whenever it is used, so it follows the pipe. */
export type Part =
  | FittingPart
  | { kind: 'valve'; valve: ValveCode; rating: Rating }
  | { kind: 'gasket' }
  | { kind: 'cut-elbow'; code: FittingCode; angleDeg: number }
  | { kind: 'length'; inches: number | null }
  /** `name` is for saying which one has gone, once it has. */
  | { kind: 'mine'; id: number; name: string }
  | FixedPart;

/** What parts are worked out against. */
export interface Setting {
  pipe: PipePick & Gaps;
  saved: MyFitting[];
}

/** A part with its figures. */
export interface Fitted {
  part: Part;
  shape: Shape;
  /** Toward the pipe. Its takeout reaches the point that the part is measured to. */
  near: Port & { takeout: number };
  others: Port[];
  point: (typeof POINTS)[number];
  /** What the table's figure measures, and whether that varies. The user's own figures have none. */
  figure?: { dimension: string; typical: boolean };
}

/** The port straight on, by which another part can follow. */
export const throughPort = ({ others }: Fitted) =>
  others.find(({ turn, takeout }) => turn === 0 && takeout !== null);

/** Of a part shaped as a tee, whether its branch slants. */
export const isWye = ({ others }: { others: Pick<Port, 'turn'>[] }) =>
  others.some(({ turn }) => turn % 90 !== 0);
