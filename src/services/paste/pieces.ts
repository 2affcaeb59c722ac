import { andThen, invalid, ok, parseLength, type BareUnit, type Result } from '../calc';
import { checkPiece, type NewPiece, type PieceDraft } from '../cutlist';
import type { Reading } from './types';

/** Marks that only steer how text is shown. */
export const visible = (text: string) =>
  text.replace(/[\u200b\u200e\u200f\u2060\u2066-\u2069\ufeff]/g, '').trim();

export const linesOf = (text: string) => text.split(/\r\n|[\n\r\u2028]/);

export const isTotal = (text: string) => /^(?:grand |sub-?)?(?:totals?|sum)\b/i.test(text);

export function pieceOf(
  length: string,
  bareUnit: BareUnit,
  rest: Partial<PieceDraft> & Pick<PieceDraft, 'pipe'>,
): Result<NewPiece> {
  const measure = parseLength(length, bareUnit);
  if (measure.status === 'incomplete') return invalid('It has no length');
  return andThen(measure, ({ value }) =>
    checkPiece({ name: '', quantity: 1, ends: '', equation: '', ...rest, length: value }),
  );
}

/** Goes through lines or rows. `read` gives a piece, a refusal, or `incomplete` for one that is rightly no piece. */
export function gather<Row>(
  rows: Row[],
  textOf: (row: Row) => string,
  read: (row: Row, i: number) => Result<NewPiece[] | NewPiece>,
): Reading {
  const reading: Reading = { pieces: [], unread: [] };
  rows.forEach((row, i) => {
    const text = visible(textOf(row));
    const result = text ? read(row, i) : ok([]);
    if (result.status === 'ok') reading.pieces.push(...[result.value].flat());
    if (result.status === 'invalid')
      reading.unread.push({
        line: i + 1,
        text: text.slice(0, 80),
        reason: result.hint ?? result.reason,
      });
  });
  return reading;
}
