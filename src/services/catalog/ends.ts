import type { Allowance } from '../calc';
import { figureOf } from './dimensions';
import { FAMILY, type Family } from './families';
import { fitPart, type Lack } from './fit';
import { canJoin, gapAt, type Joint, type Port } from './joints';
import { throughPort, type Fitted, type Part, type Setting } from './part';

/** Gaskets count. */
export const MAX_PARTS = 8;

/** A part in its place in a stack. */
export interface Placed extends Fitted {
  /** Its place among the parts picked. A gasket that came in by itself has none. */
  index: number | null;
  /** The joint on its pipe side, and the gap left there. */
  joint: Joint;
  gap: number;
  /** What it takes from the length measured: all of it, or for the last part, as far as its `point`. */
  length: number;
}

/** One end of a piece: a stack of parts, from the pipe outward. With no parts it is open. */
export interface End extends Allowance {
  family: Family;
  parts: Placed[];
  /** Where another part could go, if one can. */
  open: Port | null;
  /** The first part that cannot be worked out. The end then has no takeout. */
  fault?: { index: number; part: Part; size: string | null; lack: Lack };
}

function place(
  parts: Placed[],
  open: Port,
  fitted: Fitted,
  index: number | null,
  { pipe }: Setting,
) {
  const before = parts.at(-1);
  if (before) before.length += open.takeout ?? 0;
  const joint = before && fitted.near.joint === 'other' ? open.joint : fitted.near.joint;
  const gap = fitted.part.kind === 'fixed' ? fitted.part.gap : gapAt(joint, pipe);
  parts.push({ ...fitted, index, joint, gap, length: fitted.near.takeout });
}

export function fitEnd(picked: Part[], setting: Setting): End {
  const { family, size } = setting.pipe;
  const parts: Placed[] = [];
  let open: Port | null = { size, joint: FAMILY[family].joint, takeout: 0, turn: 0 };
  let fault: End['fault'];

  for (const [index, part] of picked.entries()) {
    const before = parts.at(-1);
    const fitted: Fitted | Lack = open ? fitPart(part, open, setting) : 'joint';
    const joins =
      open &&
      typeof fitted !== 'string' &&
      (before ? canJoin(open, fitted.near) : fitted.near.joint !== 'face');
    if (!open || typeof fitted === 'string' || !joins) {
      fault = {
        index,
        part,
        size: open?.size ?? size,
        lack: typeof fitted === 'string' ? fitted : 'joint',
      };
      break;
    }
    const gasket = fitPart({ kind: 'gasket' }, open, setting);
    const bare = open.joint === 'face' && before?.shape !== 'gasket' && fitted.shape !== 'gasket';
    if (bare && typeof gasket !== 'string') place(parts, open, gasket, null, setting);
    place(parts, open, fitted, index, setting);
    open = throughPort(fitted) ?? null;
  }

  const [first] = parts;
  const gap = first?.gap ?? 0;
  const nipple =
    size && first?.joint === 'threaded'
      ? figureOf(`${family} CLOSE-NIPPLE`, size, 'end_to_end')
      : null;
  return {
    family,
    parts,
    fault,
    open: fault ? null : open,
    takeout: parts.reduce((sum, part, i) => sum + part.length + (i > 0 ? part.gap : 0), 0),
    gap,
    depth: first?.near.depth,
    shortest: first?.part.kind === 'fixed' ? first.part.shortest : nipple?.inches,
  };
}

/** An end, unless it cannot be worked out. */
export const sound = (end: End | null) => (end?.fault ? null : end);

/** The point on an end that the length is measured to. A typed takeout goes to a center. */
export const measuredTo = (end: End | null) =>
  sound(end) ? (end?.parts.at(-1)?.point ?? 'end') : 'center';
