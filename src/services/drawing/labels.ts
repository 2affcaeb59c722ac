import { SIZE, textWidth, TYPE, type Tone } from '../theme';
import type { Box, Point } from './geometry';
import { findSpot, obstacleOf, type Obstacle, type Place } from './spots';
import type { Drawing, Frame, Label, Stroke } from './types';

export interface LabelRequest extends Pick<Label, 'letter' | 'tone'> {
  /** What it can say, the fullest first. */
  texts: string[];
  places: Place[];
  /** Whether, with its middle here, it would be taken for something else's. */
  misleads?(middle: Point): boolean;
}

/** With more labels than this, none is moved once it is placed. */
const FEW = 12;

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
  const fixed = [...keepOut.map((bounds) => ({ bounds })), ...strokes.flatMap(obstacleOf)];
  const requests = wanted.flatMap((request) => request || []);
  const labels: (Label | undefined)[] = [];

  function place({ places, letter, tone, misleads }: LabelRequest, i: number, text = '') {
    const width = (letter ? SIZE.mark : 0) + (text ? textWidth(text, 'tag') + 4 : 0);
    const height = letter ? SIZE.mark : TYPE.tag.lineHeight;
    const obstacles = labels
      .flatMap<Obstacle>((other, j) => (other && j !== i ? { bounds: other.box } : []))
      .concat(fixed);
    const spot = findSpot(places, { width, height }, frame, obstacles, misleads);
    return spot && (labels[i] = { text, letter, tone, ...spot });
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
