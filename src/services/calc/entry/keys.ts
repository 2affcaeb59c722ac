import { MAX_TEXT } from '../parse';
import { answerOf } from '../result';
import type { Scale } from '../scales';
import { roundTo, type Measure } from '../units';
import {
  EMPTY_DRAFT,
  hasTooManyTerms,
  isBlank,
  isFactor,
  isFraction,
  OPERATORS,
  readDraft,
  startDraft,
  type Draft,
  type Operator,
  type Term,
} from './draft';

const TOKEN_OF_KEY = new Map([
  // The space keeps a doubled feet key from reading as an inch mark.
  ['feet', "' "],
  ["'", "' "],
  ['sep', ' '],
  ['dot', '.'],
]);

const tokenOf = (key: string) => TOKEN_OF_KEY.get(key) ?? key;

const isOperator = (key: string): key is Operator => Object.hasOwn(OPERATORS, key);

/** The keys that would type a value just as the field shows it. */
export const tokensOf = (shown: string) =>
  (shown.replace(/^1:/, '').match(/\d+\/\d+|[\d.']/g) ?? []).map(tokenOf);

/** Puts other content in the last term. If that is also the first, the field's old value is gone. */
const withLast = (draft: Draft, content: Omit<Term, 'operator'>): Draft => ({
  earlier: draft.earlier,
  last: { ...content, operator: draft.last.operator },
  base: draft.earlier.length > 0 ? draft.base : undefined,
});

const editable = ({ tokens, exact, name }: Term, scale: Scale) =>
  exact && !name ? tokensOf(scale.show(exact)[0]) : tokens;

function nudge(draft: Draft, direction: 1 | -1, scale: Scale): Draft {
  const reading = readDraft(draft, scale);
  const from = answerOf(reading);
  if (reading.status === 'invalid' || (!from && direction < 0)) return draft;

  const { step, min, max } = scale.nudge;
  const moved = (from ? scale.toTyped(from.value) : 0) + direction * step;
  const typed = roundTo(Math.min(max, Math.max(min, moved)), 9);
  const nudged = startDraft({ value: scale.toStored(typed), feet: from?.feet ?? false });
  return { ...nudged, base: draft.base && 'nudged' };
}

function operate(draft: Draft, operator: Operator): Draft {
  if (hasTooManyTerms(draft)) return draft;
  const { earlier, last } = draft;
  const replaces = earlier.length > 0 && isBlank(last);
  return {
    ...draft,
    earlier: replaces ? earlier : [...earlier, last],
    last: { operator, tokens: [] },
  };
}

function backspace(draft: Draft, scale: Scale): Draft {
  const { earlier, last } = draft;
  const before = earlier.at(-1);
  if (isBlank(last))
    return before ? { ...draft, earlier: earlier.slice(0, -1), last: before } : draft;
  const tokens = editable(last, scale).slice(0, -1);
  return withLast(
    draft,
    last.name && tokens.includes(last.name) ? { ...last, tokens } : { tokens },
  );
}

function typeToken(draft: Draft, token: string, scale: Scale): Draft {
  const { last } = draft;
  // The term already reads as too long, so it need not grow.
  if (last.tokens.length > MAX_TEXT) return draft;
  if (last.name) return withLast(draft, { ...last, tokens: [...last.tokens, token] });
  if (last.exact && /^[\d.]$/.test(token)) return withLast(draft, { tokens: [token] });

  const tokens = editable(last, scale);
  if (!isFraction(token)) return withLast(draft, { tokens: [...tokens, token] });
  const point = last.exact ? tokens.indexOf('.') : -1;
  const whole = point >= 0 || isFraction(tokens.at(-1)) ? tokens.slice(0, point) : tokens;
  return withLast(draft, { tokens: [...whole, token] });
}

/**
 * Applies one key: `back`, `clear`, the nudges `plus` and `minus`, an operator, `feet`, `sep`,
 * `dot`, a fraction such as `3/16`, or any one character. A key that cannot follow is kept, and
 * makes the draft invalid.
 */
export function pressKey(draft: Draft, key: string, scale: Scale): Draft {
  if (key === 'clear') return EMPTY_DRAFT;
  if (key === 'back') return backspace(draft, scale);
  if (key === 'plus' || key === 'minus') return nudge(draft, key === 'plus' ? 1 : -1, scale);
  return isOperator(key) ? operate(draft, key) : typeToken(draft, tokenOf(key), scale);
}

/** Pasted text is one term, and takes the place of the one being typed. */
export function pasteInto(draft: Draft, text: string, scale: Scale): Draft {
  const exact = isFactor(draft.last) ? null : answerOf(scale.read(text));
  return withLast(draft, exact ? { tokens: [], exact } : { tokens: [text.slice(0, MAX_TEXT + 1)] });
}

/** Enters a named dimension, such as half the pipe's diameter, as a term. */
export const enterDimension = (draft: Draft, name: string, exact: Measure): Draft =>
  withLast(draft, { tokens: [...draft.last.tokens, name], exact, name });
