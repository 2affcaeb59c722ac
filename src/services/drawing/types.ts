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
  /** Closes the outline and fills it. */
  fill?: Tone;
  /** Makes it a tint, which a label may lie on. */
  fillOpacity?: number;
}

export interface Label {
  text: string;
  /** In a filled circle before the text, as on the cards. */
  letter?: string;
  tone: Tone;
  box: Box;
  /** The point that it names. */
  at: Point;
}

export interface Drawing {
  strokes: Stroke[];
  labels: Label[];
  description: string;
  /** It is only an example, as there are no numbers for it. */
  faint?: boolean;
  /** The lines that a tap can pick. */
  targets?: { id: number; from: Point; to: Point }[];
}

export type Draw = (frame: Frame) => Drawing;

export const faintUnless =
  (sound: unknown, draw: Draw): Draw =>
  (frame) => ({ ...draw(frame), faint: !sound });
