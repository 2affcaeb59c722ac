import type { Tone } from '../theme';
import type { Box, Point } from './geometry';

export interface Frame {
  width: number;
  height: number;
}

export interface Stroke {
  points: Point[];
  tone: Tone;
  width: number;
  dashed?: boolean;
  /** Ends square at its last point, as a cut pipe does. */
  square?: boolean;
  /** Closes the outline and fills it. */
  fill?: Tone;
  fillOpacity?: number;
}

export interface LabelRequest {
  text: string;
  tone: Tone;
  /** The point that it names. */
  at: Point;
  /** The side of that point where it reads best. Without one it sits on the point. */
  side?: Point;
  /** A letter in a filled circle, as on the cards. */
  badge?: boolean;
  /** Left out where it finds no clear spot near its point. */
  optional?: boolean;
}

export interface Label extends LabelRequest {
  box: Box;
}

export interface Drawing {
  strokes: Stroke[];
  labels: Label[];
  description: string;
}

export type Draw = (frame: Frame) => Drawing;
