/** The joints that the user can give a fitting of their own. All but the last leave a gap. */
export const OWN_JOINTS = ['butt-weld', 'socket-weld', 'grooved', 'other'] as const;
export type OwnJoint = (typeof OWN_JOINTS)[number];

/** How a port is joined. A `socket` is glued or soldered, a `face` is bolted, and `other` is unknown. */
export type Joint = OwnJoint | 'threaded' | 'socket' | 'slip-on' | 'face';

export const RATINGS = [150, 300, 600] as const;
/** A flange's class. */
export type Rating = (typeof RATINGS)[number];

/** What the user leaves at each kind of joint, in inches. */
export interface Gaps {
  rootGap: number;
  socketGap: number;
  couplingGap: number;
  gasket: number;
  /** From a slip-on flange's face back to the end of the pipe. No table gives it. */
  setback: number | null;
}

export const ownJointOf = (joint: Joint) => OWN_JOINTS.find((own) => own === joint) ?? 'other';

export const gapAt = (joint: Joint, { rootGap, socketGap, couplingGap }: Gaps) =>
  ({ 'butt-weld': rootGap, 'socket-weld': socketGap, grooved: couplingGap, other: 0 })[
    ownJointOf(joint)
  ];

/** Where a part meets the pipe or the next part. */
export interface Port {
  size: string | null;
  joint: Joint;
  /** From the point that the part is measured to, in inches. Null where no figure is listed. */
  takeout: number | null;
  /** How far the line turns to leave by this port, in degrees. */
  turn: number;
  rating?: Rating;
  /** How far pipe goes into it. */
  depth?: number;
}

/** Two sockets or two female threads need pipe between them. */
export const MATING: Joint[] = ['butt-weld', 'grooved'];

export function canJoin(open: Port, next: Port): boolean {
  if (open.joint === 'face' || next.joint === 'face')
    return open.joint === next.joint && open.rating === next.rating;
  if (open.joint === 'other' || next.joint === 'other') return true;
  return open.joint === next.joint && MATING.includes(open.joint);
}
