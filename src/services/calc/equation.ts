import type { Cut } from './cut';
import { formatShort, mixedNumber, trimmed } from './format';
import { HAIR, isWhole, MM_PER_INCH, roundAsShown, roundTo, type Display } from './units';

/** A length in a written subtraction. A `fine` one, such as a gap, is never rounded to a sixteenth. */
export interface WrittenTerm {
  inches: number;
  fine?: boolean;
}

const subtract = (terms: number[]) => terms.reduce((rest, term) => rest - term);

/**
 * The figures of a subtraction, written so that it adds up as printed. Where the rounded terms
 * would miss the answer, they are decimals, and the sign is ≈.
 */
export function writeFigures(terms: WrittenTerm[], display: Display) {
  const metric = display.lengths === 'mm';
  const perInch = metric ? MM_PER_INCH : 1;
  const length = subtract(terms.map(({ inches }) => inches));
  const answer = formatShort(length, display);
  const isAnswer = (inches: number) => Math.abs(inches - roundAsShown(length, display)) < HAIR;

  const tapeTerms = terms.map(({ inches, fine }) =>
    fine ? inches : roundAsShown(inches, display),
  );
  const counts = tapeTerms.map((term) => term * (metric ? MM_PER_INCH : 32));
  if (counts.every(isWhole) && isAnswer(subtract(tapeTerms))) {
    const figures = counts
      .map(Math.round)
      .map((count) => (metric ? String(count) : mixedNumber(count, 32)));
    return { figures, sign: '=', answer };
  }

  const exact = terms.map(({ inches }) => inches * perInch);
  const addsUp = (places: number) =>
    isAnswer(roundAsShown(subtract(exact.map((term) => roundTo(term, places))) / perInch, display));
  const places = (metric ? [1, 2, 3, 4, 5] : [3, 4, 5]).find(addsUp) ?? 6;
  return { figures: exact.map((term) => trimmed(term, places)), sign: '≈', answer };
}

/** A cut on one line, each gap its own term: `42-1/2 − 3 − 3 = 36-1/2″`. */
export function writeEquation({ travel, ends }: Omit<Cut, 'length'>, display: Display): string {
  const lengths = [travel, ...ends.map((end) => end.takeout)].map((inches) => ({ inches }));
  const gaps = ends.filter(({ gap }) => gap > 0).map(({ gap }) => ({ inches: gap, fine: true }));
  const { figures, sign, answer } = writeFigures([...lengths, ...gaps], display);
  return `${figures.join(' − ')} ${sign} ${answer}`;
}
