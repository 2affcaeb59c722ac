import memoizeOne from 'memoize-one';

import {
  answerOf,
  formatFine,
  formatLength,
  parseLength,
  readLength,
  writeFigures,
  type Display,
} from '../calc';
import { sizeName, sizesName, STEEL_PIPES } from '../catalog';
import type { PieceFacts } from './types';

const SIZE = String.raw`\d+(?:-\d\/\d|\/\d)?`;
const FIGURES = new RegExp(
  String.raw`My fitting: [^·;]*|(\S+″|[\d.]+ mm)(?= (gap|gasket|setback|length|takeout|allowance)\b)|\b(DN[\d×]+|${SIZE}×${SIZE}|${SIZE}″)(?= )`,
  'g',
);

/** A gap that was 1/8″ reads 3.2 mm, and comes back as 1/8″. */
const snapped = (inches: number) => {
  const nearest = Math.round(inches * 32) / 32;
  return Math.abs(nearest - inches) < 0.002 ? nearest : inches;
};

function sizesInUnits(words: string, display: Display) {
  const sizes = words
    .replace(/DN|″/g, '')
    .split('×')
    .flatMap(
      (name) =>
        STEEL_PIPES.find(({ size, dn }) => name === (words.startsWith('DN') ? String(dn) : size))
          ?.size ?? [],
    );
  const [size] = sizes;
  return sizes.length > 1 ? sizesName(sizes, display) : size ? sizeName(size, display) : words;
}

// One row after another has the same ends.
const reworded = memoizeOne(
  (ends: string, lengths: Display['lengths'], decimals: Display['decimals']) =>
    ends.replace(FIGURES, (words, length?: string, of?: string, sizes?: string) => {
      const display = { lengths, decimals };
      if (sizes) return sizesInUnits(sizes, display);
      const measure = length
        ? answerOf(readLength(length, { bareUnit: 'inches', fine: true }))
        : null;
      return measure
        ? (of === 'takeout' ? formatLength : formatFine)(snapped(measure.value), display)
        : words;
    }),
);

/** A piece's ends, which it keeps in the words of their day, in the units that are shown now. */
export const endsInUnits = ({ ends }: PieceFacts, { lengths, decimals }: Display) =>
  reworded(ends, lengths, decimals);

/** The same for its equation. One that would no longer come to the piece's length is left out. */
export function equationInUnits({ equation, length }: PieceFacts, display: Display): string {
  const bareUnit = equation.endsWith('mm') ? 'mm' : 'inches';
  if (!equation || (bareUnit === 'mm') === (display.lengths === 'mm')) return equation;
  const terms = equation
    .split(/ [−=≈] /)
    .slice(0, -1)
    .map((term) => ({
      inches: answerOf(readLength(term, { bareUnit, fine: true, keyed: true }))?.value ?? NaN,
    }));
  const { figures, sign, answer } = writeFigures(terms, display);
  const comesTo = answerOf(parseLength(answer))?.value ?? NaN;
  return formatLength(comesTo, display) === formatLength(length, display)
    ? `${figures.join(' − ')} ${sign} ${answer}`
    : '';
}
