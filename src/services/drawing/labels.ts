import { SIZE, textWidth, TYPE, type Tone } from '../theme';
import {
  between,
  boundsOf,
  boxAround,
  crosses,
  encloses,
  move,
  overlaps,
  polar,
  type Box,
  type Point,
} from './geometry';
import type { Drawing, Frame, Label, Stroke } from './types';

/** The line or point that a label names, and the side of it where the label reads best. */
export interface Place {
  from: Point;
  to: Point;
  side: Point;
}

export interface LabelRequest extends Pick<Label, 'letter' | 'tone'> {
  /** What it can say, the fullest first. */
  texts: string[];
  places: Place[];
  /** Whether, with its middle here, it would be taken for something else's. */
  misleads?(middle: Point): boolean;
}

/** The farthest that a label lies from what it names, and the least air round it. */
export const LABEL_REACH = 14;
const AIR = 1.5;

/** With more labels than this, none is moved once it is placed. */
const FEW = 12;

const GAPS = [3, 8, LABEL_REACH];
const TURNS = [0, 0.7, -0.7, 1.57, -1.57];
const SHARES = [0.5, 0.35, 0.65, 0.2, 0.8, 0, 1];

const clamp = (value: number, least: number, most: number) =>
  Math.max(least, Math.min(most, value));

/** The spots for a label of this size, the most wanted first. Its nearest edge or corner is what keeps the gap. */
function* spots(places: Place[], width: number, height: number, frame: Frame) {
  for (const turn of TURNS)
    for (const { from, to, side } of places) {
      const way = polar(Math.atan2(side[1], side[0]) + turn);
      const toCenter: Point = [clamp(way[0] * 4, -1, 1) * width, clamp(way[1] * 4, -1, 1) * height];
      for (const gap of GAPS)
        for (const share of from === to ? [0] : SHARES) {
          const at = between(from, to, share);
          const box = boxAround(move(move(at, way, gap), toCenter, 0.5), width, height);
          box.x = clamp(box.x, 0, frame.width - width);
          box.y = clamp(box.y, 0, frame.height - height);
          yield { at, box };
        }
    }
}

/** A test for whether a box touches a stroke, or lies on one that is solid. */
function obstacle({ points, width, fill, fillOpacity = 1 }: Stroke) {
  const solid = Boolean(fill) && fillOpacity === 1;
  if (!solid && width === 0) return [];
  const reach = width / 2 + AIR;
  const tight = boundsOf(points);
  const bounds = {
    x: tight.x - reach,
    y: tight.y - reach,
    width: tight.width + 2 * reach,
    height: tight.height + 2 * reach,
  };
  return (box: Box) =>
    overlaps(bounds, box) &&
    (points.some((point, i) =>
      crosses((fill ? points.at(i - 1) : points[i - 1]) ?? point, point, reach, box),
    ) ||
      (solid && encloses(points, [box.x, box.y])));
}

/**
 * Finishes a drawing by placing its labels, each beside what it names and touching nothing. Those
 * with a short form get it first, and then each gets as full a one as fits. One with no spot is left out.
 */
export function compose(
  frame: Frame,
  description: string,
  strokes: Stroke[],
  wanted: (LabelRequest | null | false)[],
  keepOut: Box[] = [],
): Drawing {
  const obstacles = strokes.flatMap(obstacle);
  const requests = wanted.flatMap((request) => request || []);
  const labels: (Label | undefined)[] = [];

  function place({ places, letter, tone, misleads }: LabelRequest, i: number, text = '') {
    const width = (letter ? SIZE.mark : 0) + (text ? textWidth(text, 'tag') + 4 : 0);
    for (const { at, box } of spots(
      places,
      width,
      letter ? SIZE.mark : TYPE.tag.lineHeight,
      frame,
    )) {
      const taken =
        labels.some((other, j) => other && j !== i && overlaps(other.box, box)) ||
        keepOut.some((other) => overlaps(other, box)) ||
        obstacles.some((touches) => touches(box)) ||
        misleads?.([box.x + box.width / 2, box.y + box.height / 2]);
      if (!taken && width <= frame.width) return (labels[i] = { text, letter, tone, at, box });
    }
    return undefined;
  }

  requests.forEach(
    (request, i) => request.texts.length > 1 && place(request, i, request.texts.at(-1)),
  );
  /** Takes a spot from the short labels after it, if those can all move. */
  function push(request: LabelRequest, i: number, text: string) {
    const before = [...labels];
    labels.length = i;
    const moved = (later: LabelRequest, j: number) =>
      j <= i || !before[j] || place(later, j, later.texts.at(-1));
    if (place(request, i, text) && requests.every(moved)) return true;
    labels.splice(0, Infinity, ...before);
    return false;
  }
  requests.forEach((request, i) =>
    request.texts
      .slice(0, request.texts.length - 1 || 1)
      .some(
        (text) =>
          text && (place(request, i, text) ?? (requests.length <= FEW && push(request, i, text))),
      ),
  );
  return { strokes, description, labels: labels.flatMap((each) => each ?? []) };
}

export const beside = (at: Point, side: Point): Place => ({ from: at, to: at, side });

export const label = (
  text: string | string[],
  place: Place | Place[],
  tone: Tone = 'ink',
): LabelRequest => ({
  texts: [text].flat(),
  places: [place].flat(),
  tone,
});

/** A quantity under its card's letter. Where room is short, the letter stands alone. */
export const lettered = (
  letter: string,
  text: string | string[],
  place: Place | Place[],
  tone: Tone,
): LabelRequest => ({
  ...label([text, ''].flat(), place, tone),
  letter,
});

/** Words about the whole drawing, along its foot or else its top. */
export const caption = (text: string | string[], { width, height }: Frame, tone: Tone = 'muted') =>
  label(
    text,
    [
      { from: [0, height], to: [width, height], side: [0, -1] },
      { from: [0, 0], to: [width, 0], side: [0, 1] },
    ],
    tone,
  );

/** From the middle of a line of capitals down to its baseline, in ems. */
const BASELINE = 0.35;

/** A label's circle, and the middle of its text's baseline. */
export function labelParts({ letter, text, box }: Label) {
  const mark = letter ? (text ? SIZE.mark : box.width) : 0;
  const cy = box.y + box.height / 2;
  return {
    cx: box.x + mark / 2,
    cy,
    r: mark / 2 - 1,
    x: box.x + (mark + box.width) / 2,
    y: cy + TYPE.tag.fontSize * BASELINE,
  };
}
