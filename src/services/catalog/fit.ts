import { elbowTakeout } from '../calc';
import { figureOf } from './dimensions';
import { FAMILY, type Pipe } from './families';
import { fitFromTable } from './fittings';
import type { Port } from './joints';
import { FITTING, VALVE, type Shape } from './kinds';
import type { Fitted, FittingPart, Part, Setting } from './part';

/** What a part still needs before it has figures, or why it can have none. */
export type Lack =
  'size' | 'other-size' | 'setback' | 'length' | 'unlisted' | 'deleted' | 'joint' | 'pipe';

const straight = (
  part: Part,
  shape: Shape,
  port: Omit<Port, 'turn' | 'takeout'>,
  length: number,
): Fitted => ({
  part,
  shape,
  near: { ...port, turn: 0, takeout: length },
  others: [{ ...port, turn: 0, takeout: 0 }],
  point: port.joint === 'face' ? 'face' : 'far end',
});

/** A flange turned round, its face to the one before it. */
const mating = ({ near, others: [face = near], ...flange }: Fitted): Fitted => ({
  ...flange,
  near: { ...face, takeout: near.takeout },
  others: [{ ...near, takeout: 0 }],
  point: 'far end',
});

function fitFitting(
  part: FittingPart,
  pipe: Pipe,
  open: Port,
  setback: number | null,
): Fitted | Lack {
  const { shape } = FITTING[part.code];
  const welded = FAMILY[pipe.family].joint === 'butt-weld';
  if (shape === 'reducer' && welded && (part.other ?? pipe.size) === pipe.size) return 'other-size';
  if (shape === 'slip-on' && welded) {
    if (setback === null) return 'setback';
    const flange = straight(
      part,
      shape,
      { size: pipe.size, joint: 'face', rating: part.rating ?? 150 },
      setback,
    );
    return { ...flange, near: { ...flange.near, joint: 'slip-on' } };
  }
  const fitted = fitFromTable(pipe, part);
  if (!fitted) return 'unlisted';
  return fitted.point === 'face' && open.joint === 'face' ? mating(fitted) : fitted;
}

/** Works out a part's figures for the port that it goes on. */
export function fitPart(part: Part, open: Port, { pipe, saved }: Setting): Fitted | Lack {
  const { size, rating } = open;
  // What the user measured is taken to be flanged where it follows a face.
  const unknown = { size, rating, joint: open.joint === 'face' ? 'face' : 'other' } as const;
  const toCenter = (block: Fitted): Fitted => ({ ...block, others: [], point: 'center' });

  switch (part.kind) {
    case 'length':
      return part.inches === null ? 'length' : straight(part, 'block', unknown, part.inches);
    case 'fixed': {
      const { on, depth, inches, point = 'center' } = part;
      if (on && (on.family !== pipe.family || on.size !== size)) return 'pipe';
      return { ...toCenter(straight(part, 'block', { ...unknown, depth }, inches)), point };
    }
    case 'gasket':
      return straight(part, 'gasket', { size, rating, joint: 'face' }, pipe.gasket);
    case 'mine': {
      const mine = saved.find(({ id }) => id === part.id);
      if (!mine) return 'deleted';
      const joint = mine.joint === 'other' ? unknown.joint : mine.joint;
      return toCenter(
        straight(
          { ...part, name: mine.name },
          'block',
          { ...unknown, joint, depth: mine.depth ?? 0 },
          mine.takeout,
        ),
      );
    }
  }

  if (size === null) return 'size';
  if (part.kind === 'fitting') return fitFitting(part, { ...pipe, size }, open, pipe.setback);
  if (part.kind === 'valve') return fitAlone(part, { ...pipe, size }) ?? 'unlisted';
  const whole = fitFromTable({ ...pipe, size }, { kind: 'fitting', code: part.code });
  if (!whole) return 'unlisted';
  const near = { ...whole.near, takeout: elbowTakeout(whole.near.takeout, part.angleDeg) };
  return { ...whole, part, near, others: [{ ...near, turn: part.angleDeg }] };
}

/** A catalog part as its table gives it, for looking up. */
export function fitAlone(part: Part, pipe: Pipe): Fitted | null {
  if (part.kind === 'fitting') return fitFromTable(pipe, part);
  const figure =
    part.kind === 'valve' && figureOf(`${part.valve} ${part.rating}`, pipe.size, 'face_to_face');
  if (!figure) return null;
  const port = { size: pipe.size, joint: 'face', rating: part.rating } as const;
  return {
    ...straight(part, VALVE[part.valve].shape, port, figure.inches),
    figure: { dimension: figure.dimension, typical: figure.oneSource },
  };
}
