import type { Cut } from './cut';
import { formatShort, mixedNumber, trimmed } from './format';
import { HAIR, isWhole, MM_PER_INCH, roundAsShown, roundTo, type Display } from './units';

const subtract = (terms: number[]) => terms.reduce((rest, term) => rest - term);

/**
 * The cut written out so that it adds up as printed: `42-1/2 − 3 − 3 = 36-1/2″`. Each gap is its
 * own term and is never rounded to a sixteenth. Where the rounded terms would miss the answer,
 * they are written as decimals, with ≈.
 */
export function writeEquation({ travel, ends, length }: Cut, display: Display): string {
  const metric = display.lengths === 'mm';
  const perInch = metric ? MM_PER_INCH : 1;
  const answer = formatShort(length, display);
  const isAnswer = (inches: number) => Math.abs(inches - roundAsShown(length, display)) < HAIR;

  const lengths = [travel, ...ends.map((end) => end.takeout)];
  const gaps = ends.map((end) => end.gap).filter((gap) => gap > 0);

  const tapeTerms = [...lengths.map((term) => roundAsShown(term, display)), ...gaps];
  const counts = tapeTerms.map((term) => term * (metric ? MM_PER_INCH : 32));
  if (counts.every(isWhole) && isAnswer(subtract(tapeTerms))) {
    const terms = counts.map(Math.round).map((count) => (metric ? count : mixedNumber(count, 32)));
    return `${terms.join(' − ')} = ${answer}`;
  }

  const terms = [...lengths, ...gaps].map((term) => term * perInch);
  const addsUp = (places: number) =>
    isAnswer(roundAsShown(subtract(terms.map((term) => roundTo(term, places))) / perInch, display));
  const places = (metric ? [1, 2, 3, 4, 5] : [3, 4, 5]).find(addsUp) ?? 6;
  return `${terms.map((term) => trimmed(term, places)).join(' − ')} ≈ ${answer}`;
}
