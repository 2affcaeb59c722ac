import { pathOf, type Point } from '../drawing';
import { markup } from './markup';

/** A template is worked out in inches and drawn in points. */
export const pt = (inches: number) => Number((inches * 72).toFixed(2));

export const path = (kind: string, ...lines: Point[][]) =>
  markup`<path class="${kind}" d="${lines.map((line) => pathOf(line.map(([x, y]) => [pt(x), pt(y)]))).join('')}"/>`;

export const text = (kind: string, [x, y]: Point, words: string | number) =>
  markup`<text class="${kind}" x="${pt(x)}" y="${pt(y)}">${words}</text>`;
