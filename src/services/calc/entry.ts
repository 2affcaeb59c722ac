import { formatLength, trimmed } from './format';
import { MAX_TEXT } from './parse';
import { answerOf, ok, type Result } from './result';
import type { Scale } from './scales';
import { isWhole, roundTo, type Display, type Measure } from './units';

/**
 * An entry in progress. A token is one character, or the whole of a fraction key or of a refused
 * paste, so that backspace takes back exactly one press.
 */
export interface Draft {
  tokens: string[];
  /** The unrounded value behind the tokens, for as long as they are not edited. */
  exact?: Measure;
  /** True until the first key: a digit then starts a new number. */
  standing?: boolean;
}

const TOKEN_OF_KEY = new Map([
  // The space keeps a doubled feet key from reading as an inch mark.
  ['feet', "' "],
  ['sep', '-'],
  ['dot', '.'],
]);

const isFraction = (token = '') => /^\d+\/\d+$/.test(token);

function tapeTokens({ value, feet }: Measure): string[] {
  const text = formatLength(value, { lengths: feet ? 'feet' : 'inches' }).replace(/'-0″/, "'");
  return text.match(/\d+\/\d+|[\d']/g) ?? [];
}

/** The keys that would type `measure`. A computed value is taken as the field shows it. */
function tokensOf(measure: Measure, scale: Scale): string[] {
  const typed = scale.toTyped(measure.value);
  if (typed > scale.nudge.max + 1) return [];
  const wasTyped = isWhole(typed * 1e4);
  if (!scale.fractions) return [...trimmed(typed, wasTyped ? 4 : 2)];
  if (isWhole(typed * 16) || !wasTyped) return tapeTokens(measure);
  const feet = measure.feet ? Math.floor(typed / 12) : 0;
  return [...(feet ? `${feet}'` : ''), ...trimmed(typed - feet * 12, 4)];
}

export const startDraft = (measure: Measure | null, scale: Scale): Draft =>
  measure ? { tokens: tokensOf(measure, scale), exact: measure, standing: true } : { tokens: [] };

export function readDraft({ tokens, exact }: Draft, scale: Scale): Result<Measure> {
  if (exact) return ok(exact);
  const text = tokens.map((token) => (isFraction(token) ? ` ${token} ` : token)).join('');
  // A point with no digit yet is on its way to ".5", and is not an error.
  return scale.read(text.replace(/(^|' ?-?)\.$/, (_, before: string) => `${before}0`));
}

function nudge(draft: Draft, direction: 1 | -1, scale: Scale): Draft {
  const reading = readDraft(draft, scale);
  const from = answerOf(reading);
  if (reading.status === 'invalid' || (!from && direction < 0)) return draft;

  const { step, min, max } = scale.nudge;
  const moved = (from ? scale.toTyped(from.value) : 0) + direction * step;
  const typed = roundTo(Math.min(max, Math.max(min, moved)), 9);
  const exact = { value: scale.toStored(typed), feet: from?.feet ?? false };
  return { tokens: tokensOf(exact, scale), exact };
}

/**
 * Applies one key: `back`, `clear`, `plus`, `minus`, `feet`, `sep`, `dot`, a fraction such as
 * `3/16`, or any one character. A key that cannot follow is kept, and makes the draft invalid.
 */
export function pressKey(draft: Draft, key: string, scale: Scale): Draft {
  if (key === 'clear') return { tokens: [] };
  if (key === 'back') return { tokens: draft.tokens.slice(0, -1) };
  if (key === 'plus' || key === 'minus') return nudge(draft, key === 'plus' ? 1 : -1, scale);
  // The draft already reads as too long, so it need not grow.
  if (draft.tokens.length > MAX_TEXT) return draft;

  if (isFraction(key)) {
    const tokens = draft.exact ? tapeTokens(draft.exact) : draft.tokens;
    return { tokens: [...(isFraction(tokens.at(-1)) ? tokens.slice(0, -1) : tokens), key] };
  }
  const startsOver = draft.standing && /^(?:[\d.]|dot)$/.test(key);
  return { tokens: [...(startsOver ? [] : draft.tokens), TOKEN_OF_KEY.get(key) ?? key] };
}

export function pasteDraft(text: string, scale: Scale): Draft {
  const measure = answerOf(scale.read(text));
  return measure ? startDraft(measure, scale) : { tokens: [text.slice(0, MAX_TEXT + 1)] };
}

/**
 * A field's large and small text. The large text is what was typed wherever the tidy form would
 * hide the last key (`27.`, `27-`) or there is no value to show.
 */
export function previewDraft(draft: Draft, scale: Scale, display: Display): [string, string] {
  const typed = draft.tokens
    .map((token, i) =>
      isFraction(token) && /\d$/.test(draft.tokens[i - 1] ?? '') ? `-${token}` : token,
    )
    .map((token, i) => (isFraction(draft.tokens[i - 1]) ? ` ${token}` : token))
    .join('');
  const measure = answerOf(readDraft(draft, scale));
  if (!measure) return [typed, ''];

  const [main, second] = scale.show(measure, display);
  if (!draft.exact && /\.|-$/.test(typed)) return [typed, second ? `${main} · ${second}` : main];
  return [main, second && `· ${second}`];
}
