import { notALength, parseNumber, tooMuchText } from '../parse';
import { remembered } from '../remembered';
import { andThen, incomplete, invalid, ok, type Result } from '../result';
import type { Scale } from '../scales';
import { HAIR, type Measure } from '../units';

export const OPERATORS = { add: '+', subtract: '−', multiply: '×', divide: '÷' };
export type Operator = keyof typeof OPERATORS;

const MAX_TERMS = 20;

export interface Term {
  operator: Operator;
  /**
   * What was keyed. A token is one character, or the whole of a fraction key or of a refused
   * paste, so that backspace takes back exactly one press.
   */
  tokens: string[];
  /** An unrounded value that came in whole. */
  exact?: Measure;
  /** The token that stands for `exact`, where that is a dimension and not a reading. */
  name?: string;
}

/** An entry in progress: a sum, worked from left to right. */
export interface Draft {
  earlier: Term[];
  /** The term that the keys go to. */
  last: Term;
  /** The first term is still the value that the field had, or is that value nudged. */
  base?: 'kept' | 'nudged';
}

export const EMPTY_DRAFT: Draft = { earlier: [], last: { operator: 'add', tokens: [] } };

export const startDraft = (measure: Measure | null): Draft =>
  measure
    ? { earlier: [], last: { ...EMPTY_DRAFT.last, exact: measure }, base: 'kept' }
    : EMPTY_DRAFT;

export const isFraction = (token = '') => /^\d+\/\d+$/.test(token);

export const isBlank = ({ tokens, exact }: Term) => tokens.length === 0 && !exact;

/** Whether a term is a plain number that multiplies or divides. */
export const isFactor = ({ operator }: Term) => operator === 'multiply' || operator === 'divide';

/** The terms that count: a trailing operator does not. */
export const countedTerms = ({ earlier, last }: Draft) =>
  isBlank(last) ? earlier : [...earlier, last];

export const isUnchanged = (draft: Draft) =>
  draft.base === 'kept' && countedTerms(draft).length === 1;

/** Tokens as text, with a fraction key kept apart from the digits on either side of it. */
export const keyedText = (tokens: string[]) =>
  tokens
    .map((token, i) => {
      const before = tokens[i - 1] ?? ' ';
      if (isFraction(before)) return ` ${token}`;
      if (!isFraction(token) || /[ -]$/.test(before)) return token;
      return `${/\d$/.test(before) ? '-' : ' '}${token}`;
    })
    .join('');

// A point with no digit yet is on its way to ".5", and is not an error.
const readable = (tokens: string[]) =>
  keyedText(tokens).replace(/(^|'[ -]*)\.$/, (_, before: string) => `${before}0`);

/** Does some work once for each term. A key changes only the last of them. */
export function perTerm<T>(work: (term: Term, scale: Scale) => T) {
  const on = remembered((scale: Scale) => remembered((term: Term) => work(term, scale)));
  return (term: Term, scale: Scale) => on(scale)(term);
}

export const readTerm = perTerm(({ tokens, exact, name }, scale): Result<Measure> => {
  if (!exact) return scale.read(readable(tokens), tokens.includes('.'));
  return tokens.length > 1 ? notALength(`Put + or − between ${name} and a length`) : ok(exact);
});

function readFactor({ operator, tokens, exact }: Term): Result<number> {
  const text = readable(tokens);
  const number = exact || tooMuchText(text) ? incomplete : parseNumber(text);
  if (number.status !== 'ok') return notALength(`${OPERATORS[operator]} takes a plain number`);
  return operator === 'divide' && number.value === 0 ? notALength('Nothing divides by 0') : number;
}

function apply(total: Result<Measure>, term: Term, scale: Scale): Result<Measure> {
  if (total.status === 'invalid') return total;
  if (isFactor(term)) {
    if (total.status !== 'ok') return notALength(`Put a length before ${OPERATORS[term.operator]}`);
    const { value, feet } = total.value;
    return andThen(readFactor(term), (factor) =>
      ok({ value: term.operator === 'divide' ? value / factor : value * factor, feet }),
    );
  }
  const reading = readTerm(term, scale);
  if (reading.status === 'incomplete') return total;
  const before = total.status === 'ok' ? total.value : { value: 0, feet: false };
  return andThen(reading, ({ value, feet }) => {
    const sum = before.value + (term.operator === 'add' ? value : -value);
    return ok({ value: Math.abs(sum) < HAIR ? 0 : sum, feet: feet || before.feet });
  });
}

/** What some terms come to, of either sign and any size. */
export const totalOf = (terms: Term[], scale: Scale) =>
  terms.reduce<Result<Measure>>((total, term) => apply(total, term, scale), incomplete);

export const hasTooManyTerms = (draft: Draft) =>
  countedTerms(draft).filter((term) => !isFactor(term)).length > MAX_TERMS;

export function readDraft(draft: Draft, scale: Scale): Result<Measure> {
  if (scale.kind === 'grade' && draft.earlier.length > 0)
    return invalid('Not a valid grade', 'A grade is one number, and not a sum');
  if (hasTooManyTerms(draft)) return invalid(`A sum takes at most ${MAX_TERMS} terms`);
  return andThen(totalOf(countedTerms(draft), scale), scale.accept);
}
