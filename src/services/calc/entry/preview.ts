import { answerOf } from '../result';
import type { Scale } from '../scales';
import type { Measure } from '../units';
import {
  countedTerms,
  isFactor,
  keyedText,
  OPERATORS,
  perTerm,
  readDraft,
  readTerm,
  totalOf,
  type Draft,
} from './draft';
import { tokensOf } from './keys';

/** A draft as its field writes it. */
export interface Preview {
  /** What comes before the last term, each with the sign that follows it. Empty unless it is a sum. */
  earlier: { text: string; sign: string }[];
  last: string;
  /** What runs on from a lone term in small text, to show how it is read. */
  rest: string;
  /** A sum's total, or a lone term's second form. */
  echo: string;
  /** The total is below zero, and counts by its size. */
  flipped: boolean;
}

/** Beyond this many inches, a term is no reading, and has no tidy form. */
const ABSURD = 1e9;

const tidy = (measure: Measure | null, scale: Scale) =>
  measure && Math.abs(measure.value) < ABSURD
    ? scale.show({ ...measure, value: Math.abs(measure.value) })
    : null;

const digitsOf = (tokens: string[]) => tokens.join('').replace(/[ -]/g, '');

const NO_MORE = { rest: '', echo: '' };

/** The large text always ends in what backspace would take off. */
const writeTerm = perTerm((term, scale): Pick<Preview, 'last' | 'rest' | 'echo'> => {
  const keyed = keyedText(term.tokens).replace(/\s+/g, ' ').replace(/' $/, "'");
  const forms = isFactor(term) ? null : tidy(answerOf(readTerm(term, scale)), scale);
  if (!forms)
    return { ...NO_MORE, last: term.name ? keyed.replaceAll(term.name, ' $& ').trim() : keyed };

  const [main, echo] = forms;
  if (term.name) return { last: term.name, rest: ` ${main}`, echo };
  const isTidy = digitsOf(tokensOf(main)) === digitsOf(term.tokens) && !/[ -]$/.test(keyed);
  if (term.exact || isTidy) return { last: main, rest: '', echo };
  return {
    last: keyed,
    rest: main.startsWith(keyed) ? main.slice(keyed.length) : ` ${main}`,
    echo,
  };
});

/** The terms before the last one, with all that a × or ÷ acts on written as their total. */
function writeEarlier({ earlier, last }: Draft, scale: Scale): Preview['earlier'] {
  const terms = [...earlier, last];
  const signAfter = (i: number) => OPERATORS[(terms[i + 1] ?? last).operator];
  const written = earlier.map((term, i) => ({
    text: writeTerm(term, scale).last,
    sign: signAfter(i),
  }));
  const folded = Math.max(0, terms.map(isFactor).lastIndexOf(true));
  const total = folded > 1 ? answerOf(totalOf(terms.slice(0, folded), scale)) : null;
  const forms = tidy(total, scale);
  if (!total || !forms) return written;
  const text = `${total.value < 0 ? OPERATORS.subtract : ''}${forms[0]}`;
  return [{ text, sign: signAfter(folded - 1) }, ...written.slice(folded)];
}

export function previewDraft(draft: Draft, scale: Scale): Preview {
  const written = writeTerm(draft.last, scale);
  const value = answerOf(readDraft(draft, scale));
  if (draft.earlier.length === 0)
    return { earlier: [], ...written, ...(!value && NO_MORE), flipped: false };

  const signed = value && answerOf(totalOf(countedTerms(draft), scale));
  return {
    earlier: writeEarlier(draft, scale),
    last: written.last,
    rest: '',
    echo: value ? scale.show(value).join(' · ') : '',
    flipped: signed !== null && signed.value < 0,
  };
}
