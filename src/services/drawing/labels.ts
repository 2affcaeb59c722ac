import { SIZE, textWidth, TYPE, type Tone } from '../theme';
import { crosses, overlaps, polar, UP, type Box, type Point } from './geometry';
import type { Drawing, Frame, Label, LabelRequest, Stroke } from './types';

const NEAR = [3, 9, 15, 24];
const FAR = [36, 52, 72, 96, 124, 156, 196, 240];
const TURNS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6].map((step) => (step * Math.PI) / 6);

/** Places for a label inside the frame, the most wanted first. */
function* spots(
  { text, at, side, badge }: LabelRequest,
  frame: Frame,
  distances: number[],
  turns: number[],
): Generator<Box> {
  const width = badge ? SIZE.badge : textWidth(text, 'tag') + 4;
  const height = badge ? SIZE.badge : TYPE.tag.lineHeight;
  const centeredAt = (dx: number, dy: number): Box => ({
    x: Math.max(0, Math.min(frame.width - width, at[0] + dx - width / 2)),
    y: Math.max(0, Math.min(frame.height - height, at[1] + dy - height / 2)),
    width,
    height,
  });

  if (!side) yield centeredAt(0, 0);
  const [sideX, sideY] = side ?? UP;
  for (const distance of distances) {
    for (const turn of turns) {
      const [dx, dy] = polar(Math.atan2(sideY, sideX) + turn);
      const toEdge = 0.5 / Math.max(Math.abs(dx), Math.abs(dy));
      yield centeredAt(dx * (distance + width * toEdge), dy * (distance + height * toEdge));
    }
  }
}

function first(boxes: Iterable<Box>, fits: (box: Box) => boolean): Box | undefined {
  for (const box of boxes) if (fits(box)) return box;
  return undefined;
}

const hits = ({ points, width }: Stroke, box: Box) =>
  points.some((point, i) => crosses(points[i - 1] ?? point, point, width / 2, box));

/**
 * Finishes a drawing by placing its labels, in order: inside the frame, never on one another, and
 * clear of the lines where that can be had nearby. Hairlines give way first.
 */
export function compose(
  frame: Frame,
  description: string,
  strokes: Stroke[],
  requests: (LabelRequest | null | false)[],
): Drawing {
  const labels: Label[] = [];
  const heavy = strokes.filter((stroke) => stroke.width > 1.5);
  const free = (box: Box) => !labels.some((placed) => overlaps(placed.box, box));
  const clearOf = (lines: Stroke[]) => (box: Box) =>
    free(box) && !lines.some((stroke) => hits(stroke, box));

  for (const request of requests) {
    if (!request) continue;
    const onItsSide = () => spots(request, frame, NEAR, TURNS.slice(0, 5));
    const allRound = () => spots(request, frame, NEAR, TURNS);
    const clear =
      request.side &&
      (first(onItsSide(), clearOf(strokes)) ??
        first(onItsSide(), clearOf(heavy)) ??
        first(allRound(), clearOf(heavy)));
    const box =
      clear ??
      (request.optional ? undefined : first(spots(request, frame, [...NEAR, ...FAR], TURNS), free));
    if (box) labels.push({ ...request, box });
  }
  return { strokes, labels, description };
}

export const label = (text: string, at: Point, side: Point, tone: Tone = 'ink'): LabelRequest => ({
  text,
  at,
  side,
  tone,
});

export const letter = (text: string, at: Point, tone: Tone): LabelRequest => ({
  text,
  at,
  tone,
  badge: true,
});

export const ifRoom = (request: LabelRequest): LabelRequest => ({ ...request, optional: true });
